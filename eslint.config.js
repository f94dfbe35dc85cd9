export { default } from '@drumbun/config/eslint.js';

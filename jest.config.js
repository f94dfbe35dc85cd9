import { availableParallelism } from 'node:os';

// Nest and a few others ship only ES modules, which Jest has to compile like our own code.
const ES_MODULES = [
  '@nestjs',
  'get-port',
  'nodemailer',
  'kdbush',
  'geokdbush',
  'tinyqueue',
  'flatbush',
  'flatqueue',
  'geojson-vt',
  'p-limit',
  'yocto-queue',
  'pbf',
  '@mapbox',
];

const server = {
  displayName: 'server',
  roots: ['apps/api', 'packages', 'test'],
  setupFiles: ['./test/support/setup.ts'],
  testMatch: ['**/test/**/*.test.ts'],
  modulePathIgnorePatterns: ['<rootDir>/(apps|packages)/[^/]+/dist'],
  testEnvironmentOptions: { customExportConditions: ['source', 'node'] },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULES.join('|')})/)`],
  transform: {
    '\\.(ts|m?js)$': [
      '@swc/jest',
      {
        jsc: {
          target: 'es2023',
          parser: { syntax: 'typescript', decorators: true },
          transform: { decoratorMetadata: true, useDefineForClassFields: false },
        },
      },
    ],
  },
};

export default {
  projects: [server, '<rootDir>/apps/mobile'],
  testTimeout: 120_000,
  // More servers at once would use up PostgreSQL's default 100 connections.
  maxWorkers: Math.min(4, availableParallelism()),
  workerIdleMemoryLimit: '1500MB',
};

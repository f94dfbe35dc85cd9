// Worker threads run outside Jest, and need a loader of their own for TypeScript source.
process.env.NODE_OPTIONS = '--conditions=source --import @swc-node/register/esm-register';

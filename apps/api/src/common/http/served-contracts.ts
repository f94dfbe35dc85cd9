import type { Contract } from '@drumbun/shared/contracts/endpoint';
import type { INestApplicationContext } from '@nestjs/common';
import { MetadataScanner, ModulesContainer } from '@nestjs/core';
import { contractOf } from './endpoint.ts';

/** The contract of every endpoint that the server has registered. */
export function servedContracts(app: INestApplicationContext): Contract[] {
  return [...app.get(ModulesContainer).values()]
    .flatMap((module) => [...module.controllers.values()])
    .map((controller) => controller.metatype?.prototype as Record<string, object>)
    .flatMap((methods) =>
      new MetadataScanner()
        .getAllMethodNames(methods)
        .flatMap((name) => contractOf(methods[name] ?? {}) ?? []),
    );
}

import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_INTERCEPTOR } from '@nestjs/core';
import { Pool } from 'pg';
import { Changes } from './changes.ts';
import { Clock } from './clock.ts';
import { Config } from './config.ts';
import { CountersRepository } from './database/counters.repository.ts';
import { Database } from './database/database.ts';
import { DirectoryRepository } from './database/directory.repository.ts';
import { FileStore } from './file-store.ts';
import { EndpointInterceptor } from './http/endpoint.interceptor.ts';
import { ErrorFilter } from './http/error.filter.ts';
import { Jobs } from './jobs.ts';
import { Log } from './log.ts';
import { MessageSender } from './message-sender.ts';
import { RoadNetwork } from './road-network.ts';

/** What an entry point hands in. */
export interface Ports {
  clock: Clock;
  files: FileStore;
  roads: RoadNetwork;
  sender: MessageSender;
}

@Module({})
export class CommonModule {
  static with(config: Config, pool: Pool, ports: Ports): DynamicModule {
    const everywhere = [
      { provide: Config, useValue: config },
      { provide: Pool, useValue: pool },
      { provide: Clock, useValue: ports.clock },
      { provide: FileStore, useValue: ports.files },
      { provide: MessageSender, useValue: ports.sender },
      { provide: RoadNetwork, useValue: ports.roads },
      Changes,
      CountersRepository,
      Database,
      DirectoryRepository,
      Jobs,
      Log,
    ];
    return {
      module: CommonModule,
      global: true,
      providers: [
        ...everywhere,
        { provide: APP_INTERCEPTOR, useClass: EndpointInterceptor },
        { provide: APP_FILTER, useClass: ErrorFilter },
      ],
      exports: everywhere,
    };
  }
}

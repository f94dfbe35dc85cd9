import { Clock } from './common/clock.ts';
import type { Ports } from './common/common.module.ts';
import type { Config } from './common/config.ts';
import { DiskFileStore } from './common/file-store.ts';
import { Log } from './common/log.ts';
import { createMessageSender } from './modules/notifications/integrations/create-message-sender.ts';
import { LocalRoadNetwork } from './modules/roads/local-road-network.ts';

export const realPorts = (config: Config): Ports => ({
  clock: new Clock(),
  files: new DiskFileStore(config.env.DATA_DIR),
  roads: new LocalRoadNetwork(config.env.DATA_DIR),
  sender: createMessageSender(config.variables, new Log(config)),
});

import { DepotSheet } from './DepotSheet';
import { FailedSheet } from './FailedSheet';
import { forOneOrder } from './forOneOrder';
import { HandoverSheet } from './HandoverSheet';
import { PaymentSheet } from './PaymentSheet';
import { ScanSheet } from './ScanSheet';
import { SpotSheet } from './SpotSheet';
import { WeightSheet } from './WeightSheet';

export const STOP_SHEETS = {
  handover: HandoverSheet,
  failed: FailedSheet,
  depot: DepotSheet,
  payment: forOneOrder(PaymentSheet),
  weight: forOneOrder(WeightSheet),
  scan: ScanSheet,
  spot: SpotSheet,
};

export type StopSheetName = keyof typeof STOP_SHEETS;

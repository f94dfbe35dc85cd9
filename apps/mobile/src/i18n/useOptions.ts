import { paymentMethod, side } from '@drumbun/shared/contracts/common';
import { useCommonText } from './common';

/** The choices that several forms offer, in the user's language. */
export function useOptions() {
  const common = useCommonText();
  return {
    methods: paymentMethod.options.map((value) => ({ value, label: common(`method.${value}`) })),
    sides: side.options.map((value) => ({ value, label: common(`side.${value}`) })),
  };
}

import { StackActions, useNavigation } from '@react-navigation/native';

interface TraceLinks {
  openPack(barcode: string): void;
  openLoad(loadId: string): void;
}

/** Each link pushes a screen, so that Back retraces an investigation step by step. */
export function useTraceLinks(): TraceLinks {
  const navigation = useNavigation();
  return {
    openPack: (barcode) => navigation.dispatch(StackActions.push('PackTrace', { barcode })),
    openLoad: (loadId) => navigation.dispatch(StackActions.push('LoadDetail', { loadId })),
  };
}

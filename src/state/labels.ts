import type { PackRead } from '@/generated/api';
import {
  buildPackLabels,
  buildRoutingTickets,
  type LabelContext,
} from '@/lib/documents/packLabels';
import { useSession } from '@/security/useSession';

import { useDocuments } from './documents';
import { useFormatter } from './formatter';
import { useDepartmentName, useStaffName } from './workingSet';

interface LabelPrinter {
  printLabels(barcodes: readonly string[]): void;
  printRoutingTickets(barcodes: readonly string[]): void;
}

/** Prints from the packs as they are now, so it can follow a save at once, offline too. */
export function useLabelPrinter(): LabelPrinter {
  const { engine } = useSession();
  const { printDocument } = useDocuments();
  const context: LabelContext = {
    formatter: useFormatter(),
    getDepartmentName: useDepartmentName(),
    getStaffName: useStaffName(),
  };

  function findPacks(barcodes: readonly string[]): PackRead[] {
    return barcodes.flatMap((barcode) => engine.packs.getState().byBarcode.get(barcode) ?? []);
  }

  return {
    printLabels: (barcodes) => void printDocument(buildPackLabels(findPacks(barcodes), context)),
    printRoutingTickets: (barcodes) =>
      void printDocument(buildRoutingTickets(findPacks(barcodes), context)),
  };
}

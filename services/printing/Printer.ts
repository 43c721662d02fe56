import type { PrintableHunt } from '../../lib/print/PrintableHunt';

export interface Printer {
  /** Opens the system print dialog. Resolves on cancellation too; rejects on any other failure. */
  printHunt(hunt: PrintableHunt): Promise<void>;
}

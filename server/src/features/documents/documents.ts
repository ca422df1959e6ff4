import { exportQuery } from '@pataca/domain';

import { fileRoute } from '../../core/callers/route';
import type { Core } from '../../core/core';
import { acceptedLanguage } from '../../platform/http/accepted-language';
import { sendPieces } from '../../platform/http/send-range';

import { DOCUMENT_WORDS } from './document-words';
import { openStatement } from './open-statement';
import { readReceipt, receiptPdf } from './receipt';
import { statementCsv } from './statement-csv';
import { statementPdf } from './statement-pdf';

const WRITERS = { csv: statementCsv, pdf: statementPdf };

export function documents(core: Core): void {
  core.routes.push(
    fileRoute('get', '/statement/export', 'guardian', async ({ caller, query, request, response }) => {
      const { format, ...period } = query(exportQuery);
      const words = DOCUMENT_WORDS[acceptedLanguage(request)];
      const statement = await openStatement(core, caller, period);
      response.attachment(`pataca-${statement.firstDay}-${statement.lastDay}.${format}`);
      await sendPieces(response, WRITERS[format](statement, words));
    }),
    fileRoute('get', '/transfers/:id/receipt', 'guardian', async ({ caller, pathId, request, response }) => {
      const receipt = await readReceipt(core, caller, pathId());
      response.attachment(`pataca-${receipt.transfer.id}.pdf`);
      await sendPieces(response, receiptPdf(receipt, DOCUMENT_WORDS[acceptedLanguage(request)]));
    }),
  );
}

import { importField, importsApi } from '@drumbun/shared/contracts/imports';
import { importLabel } from '@drumbun/shared/rules/import-labels';
import { Controller } from '@nestjs/common';
import { SignedIn, type Caller } from '../../common/http/caller.ts';
import { Endpoint, Input, OwnTransactions, type In } from '../../common/http/endpoint.ts';
import { column } from '../documents/table.ts';
import { workbookFile } from '../documents/workbook.ts';
import { ImportsService } from './services/imports.service.ts';

@Controller()
export class ImportsController {
  constructor(private readonly imports: ImportsService) {}

  @Endpoint(importsApi.preview)
  @OwnTransactions()
  preview(@Input() { file, body }: In<typeof importsApi.preview>) {
    return this.imports.preview(file.buffer, body);
  }

  @Endpoint(importsApi.run)
  @OwnTransactions()
  run(@SignedIn() caller: Caller, @Input() { file, body }: In<typeof importsApi.run>) {
    return this.imports.run(caller, file.buffer, body);
  }

  @Endpoint(importsApi.template)
  template(@Input() { query }: In<typeof importsApi.template>) {
    const columns = importField.options.map((field) =>
      column('text', importLabel(field, query.language), () => null),
    );
    return workbookFile('drumbun-import', [{ title: 'Drumbun', columns, rows: [] }], 'UTC');
  }
}

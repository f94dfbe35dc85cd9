import { AppError } from '@drumbun/shared/errors/app-error';
import type { ExecutionContext } from '@nestjs/common';
import multer, { MulterError } from 'multer';

const MAX_FIELD_BYTES = 1_000_000;
const SIZE_LIMITS = ['LIMIT_FILE_SIZE', 'LIMIT_FIELD_VALUE'];

/** Reads a multipart body into `request.body` and `request.file`. */
export function receiveUpload(context: ExecutionContext, maxBytes: number): Promise<void> {
  const http = context.switchToHttp();
  const read = multer({
    limits: { fileSize: maxBytes, fieldSize: MAX_FIELD_BYTES, fields: 10 },
  }).single('file');
  return new Promise((resolve, reject) => {
    void read(http.getRequest(), http.getResponse(), (error?: unknown) => {
      if (!error) return resolve();
      const tooLarge = error instanceof MulterError && SIZE_LIMITS.includes(error.code);
      reject(new AppError(tooLarge ? 'TOO_LARGE' : 'INVALID'));
    });
  });
}

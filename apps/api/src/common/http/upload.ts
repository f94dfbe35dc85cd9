import { AppError } from '@drumbun/shared/errors/app-error';
import type { ExecutionContext } from '@nestjs/common';
import multer, { MulterError } from 'multer';

/** Reads a multipart body into `request.body` and `request.file`. */
export function receiveUpload(context: ExecutionContext, maxBytes: number): Promise<void> {
  const http = context.switchToHttp();
  const read = multer({ limits: { fileSize: maxBytes, fieldSize: maxBytes, fields: 10 } }).single(
    'file',
  );
  return new Promise((resolve, reject) => {
    void read(http.getRequest(), http.getResponse(), (error?: unknown) => {
      if (!error) return resolve();
      const tooLarge = error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE';
      reject(new AppError(tooLarge ? 'TOO_LARGE' : 'INVALID'));
    });
  });
}

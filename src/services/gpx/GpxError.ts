export type GpxFailure =
    | {
          reason:
              | 'empty'
              | 'notGpx'
              | 'noContent'
              | 'truncated'
              | 'unsafe'
              | 'tooLarge'
              | 'unreadable'
              | 'storage';
      }
    | { reason: 'malformed'; line: number }
    | { reason: 'invalidCoordinate' | 'invalidElevation' | 'invalidTime'; value: string };

export class GpxError extends Error {
    constructor(readonly failure: GpxFailure) {
        super(`GPX file rejected: ${JSON.stringify(failure)}`);
    }
}

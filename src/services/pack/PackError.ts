import type { PackFailure } from '../../types/pack';

export class PackError extends Error {
  readonly failure: PackFailure;

  constructor(failure: PackFailure, message: string) {
    super(message);
    this.name = 'PackError';
    this.failure = failure;
  }
}

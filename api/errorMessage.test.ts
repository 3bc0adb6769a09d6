import { UserFacingError } from '@/utils/errors';
import { displayNameSchema } from '@/utils/text';

import { ApiError } from './apiError';
import { getErrorMessage } from './errorMessage';
import type { Error as ErrorResponse, ErrorCode } from './generated';

const createRefusal = (body: Omit<ErrorResponse, 'message'>) =>
  new ApiError('refused', { ...body, message: 'technical' });

test.each([
  [
    'a delay in seconds',
    createRefusal({ code: 'pin_locked', retryAfterSeconds: 60 }),
    'Too many wrong PINs. Try again in 60 s.',
  ],
  [
    'a delay rounded up to minutes',
    createRefusal({ code: 'rate_limited', retryAfterSeconds: 61 }),
    'Too many tries. Try again in 2 min.',
  ],
  [
    'the last attempt',
    createRefusal({ code: 'pin_incorrect', attemptsRemaining: 1 }),
    'Wrong PIN. 1 try left.',
  ],
  [
    'a code from a newer server',
    createRefusal({ code: 'new_code' as ErrorCode }),
    'Something went wrong. Try again.',
  ],
  [
    'a network error',
    new ApiError('retryable', { message: 'Network Error' }),
    'Can’t reach Porchlight. Check your connection and try again.',
  ],
  ['invalid input', displayNameSchema.safeParse(' ').error, 'Enter your name.'],
  ['a local refusal', new UserFacingError('Choose a group.'), 'Choose a group.'],
  ['a programming error', new TypeError('x is undefined'), 'Something went wrong. Try again.'],
])('describes %s', (_, error, expectedMessage) => {
  expect(getErrorMessage(error)).toBe(expectedMessage);
});

import { z } from 'zod';

import { placeLabelSchema } from '@/utils/text';

export const OTHER_PLACE = 'Other';

export const checkInFormSchema = z
  .object({
    /** A preset label, `OTHER_PLACE`, or empty for none. */
    place: z.string(),
    customLabel: placeLabelSchema,
    isForAllGroups: z.boolean(),
    chosenGroupIds: z.array(z.string()),
    groupQuery: z.string(),
  })
  .refine(({ isForAllGroups, chosenGroupIds }) => isForAllGroups || chosenGroupIds.length > 0, {
    path: ['chosenGroupIds'],
    message: 'Choose at least one group.',
  });

export type CheckInValues = z.infer<typeof checkInFormSchema>;

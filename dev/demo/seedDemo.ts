import { signOut } from '@/api/generated';
import { withDatabase } from '@/dev/stack/database';
import { checkIn, createGroup, signUp, type BackendUrls } from './accounts';
import { DEMO_PEOPLE } from './people';
import { PLACES } from './places';

const HOUR_MINUTES = 60;
const DAY_MINUTES = 24 * HOUR_MINUTES;

async function hasUsers(databaseUrl: string): Promise<boolean> {
  const { rowCount } = await withDatabase(databaseUrl, (client) =>
    client.query('SELECT FROM users LIMIT 1'),
  );
  return rowCount === 1;
}

/** The API cannot date these records in the past, where the demo's check-ins are. */
async function backdateMemberships(databaseUrl: string): Promise<void> {
  await withDatabase(databaseUrl, (client) =>
    client.query(`
      UPDATE groups SET created_at = created_at - interval '9 days';
      UPDATE memberships SET joined_at = joined_at - interval '9 days';
      UPDATE sign_ins SET created_at = created_at - interval '9 days';
    `),
  );
}

/** Fills an empty database with seven people, three groups and a few days of check-ins. */
export async function seedDemo(urls: BackendUrls, databaseUrl: string): Promise<void> {
  if (await hasUsers(databaseUrl)) return;

  const signUpPerson = (key: keyof typeof DEMO_PEOPLE) =>
    signUp(urls, DEMO_PEOPLE[key].name, DEMO_PEOPLE[key].email);
  const maya = await signUpPerson('maya');
  const leo = await signUpPerson('leo');
  const priya = await signUpPerson('priya');
  const sam = await signUpPerson('sam');
  const ana = await signUpPerson('ana');
  const mum = await signUpPerson('mum');
  const dad = await signUpPerson('dad');

  const flat = await createGroup('Flat 4', [leo, priya, sam, maya]);
  const family = await createGroup('Family', [mum, dad, maya]);
  const hikers = await createGroup('Sunday hikers', [ana, leo, maya]);
  await backdateMemberships(databaseUrl);

  const atHome = { ...PLACES.home, accuracyM: 12, placeLabel: 'Home' };
  const atWork = { ...PLACES.work, accuracyM: 20, placeLabel: 'Work' };
  const atPark = { ...PLACES.park, accuracyM: 8, placeLabel: 'Parque Rodó' };
  await checkIn(leo, [flat, hikers], { minutesAgo: 3 * DAY_MINUTES });
  await checkIn(maya, [flat, family, hikers], { ...atHome, minutesAgo: 2 * DAY_MINUTES });
  await checkIn(leo, [flat], { ...atWork, minutesAgo: DAY_MINUTES + 2 * HOUR_MINUTES });
  await checkIn(maya, [family], { ...atWork, minutesAgo: DAY_MINUTES });
  await checkIn(dad, [family], { ...PLACES.library, accuracyM: 35, minutesAgo: 19 * HOUR_MINUTES });
  await checkIn(ana, [hikers], { ...PLACES.school, accuracyM: 15, minutesAgo: 5 * HOUR_MINUTES });
  await checkIn(priya, [flat], { ...atWork, minutesAgo: 3 * HOUR_MINUTES });
  await checkIn(maya, [flat, family], { ...atPark, minutesAgo: 2 * HOUR_MINUTES });
  await checkIn(mum, [family], {
    ...PLACES.school,
    accuracyM: 18,
    placeLabel: 'School',
    minutesAgo: HOUR_MINUTES,
  });
  await checkIn(sam, [flat], { minutesAgo: 25 });
  await checkIn(leo, [flat, hikers], { ...atHome, accuracyM: 60, minutesAgo: 8 });

  await Promise.all(
    [maya, leo, priya, sam, ana, mum, dad].map(({ client }) => signOut({ client })),
  );
}

import { PLACES, type Position } from './places';

export type DemoPerson = { name: string; email: string; position: Position };

function createPerson(name: string, position: Position): DemoPerson {
  return { name, email: `${name.toLowerCase()}@example.com`, position };
}

export const DEMO_PEOPLE = {
  maya: createPerson('Maya', PLACES.park),
  leo: createPerson('Leo', PLACES.home),
  priya: createPerson('Priya', PLACES.work),
  sam: createPerson('Sam', PLACES.library),
  ana: createPerson('Ana', PLACES.home),
  mum: createPerson('Mum', PLACES.school),
  dad: createPerson('Dad', PLACES.library),
};

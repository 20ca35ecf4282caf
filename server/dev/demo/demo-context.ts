import type {Actor} from '../../src/auth/actor.js';
import type {Customer} from '../../src/customers/customer.entity.js';
import type {Title} from '../../src/titles/title.entity.js';
import type {DevServer} from '../dev-server.js';
import type {SeededRandom} from '../random.js';

/** What each seeding step receives. */
export interface DemoContext extends DevServer {
  random: SeededRandom;
  owner: Actor;
  /** Every member of staff, the owner first. */
  actors: Actor[];
  titles: Title[];
  customers: Customer[];
}

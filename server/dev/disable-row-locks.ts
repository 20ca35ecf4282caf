import {SelectQueryBuilder} from 'typeorm';

// Preloaded into a server by `npm run simulate -- --break-locks`, to show that the simulation's checks can fail.
SelectQueryBuilder.prototype.setLock = function ignoreLock() {
  return this;
};

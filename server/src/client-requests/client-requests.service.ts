import {Injectable} from '@nestjs/common';
import {Cron, CronExpression} from '@nestjs/schedule';
import moment from 'moment';
import {createHash} from 'node:crypto';
import {DataSource, LessThan} from 'typeorm';
import {ConflictError} from '../common/errors.js';
import {ClientRequest} from './client-request.entity.js';

const RETENTION_DAYS = 30;

@Injectable()
export class ClientRequestsService {
  constructor(private readonly dataSource: DataSource) {}

  /** Records a successful request, and throws a 409 if `clientId` first succeeded at `url` with another body. */
  async recordRequest(clientId: string, url: string, body: object): Promise<void> {
    // `approval` holds a PIN, which must not be stored, and another manager may approve the retry.
    const bodyHash = createHash('sha256')
      .update(JSON.stringify({...body, approval: undefined}))
      .digest('hex');
    const [first] = await this.dataSource.query<[Pick<ClientRequest, 'bodyHash'>]>(
      `INSERT INTO client_request AS stored (client_id, url, body_hash) VALUES ($1, $2, $3)
       ON CONFLICT (client_id, url) DO UPDATE SET body_hash = stored.body_hash
       RETURNING body_hash AS "bodyHash"`,
      [clientId, url, bodyHash],
    );
    if (first.bodyHash !== bodyHash) {
      throw new ConflictError('CLIENT_ID_REUSED', `clientId ${clientId} was first sent with a different body`);
    }
  }

  @Cron(CronExpression.EVERY_HOUR)
  async deleteOldRequests(): Promise<void> {
    const cutoff = moment().subtract(RETENTION_DAYS, 'days').toDate();
    await this.dataSource.manager.delete(ClientRequest, {createdAt: LessThan(cutoff)});
  }
}

import {Controller, Get} from '@nestjs/common';
import {DataSource} from 'typeorm';
import {Endpoint} from '../common/endpoint.decorator.js';
import {ServiceUnavailableError} from '../common/errors.js';
import {emptySchema} from '../common/schemas.js';

@Controller('health')
export class HealthController {
  constructor(private readonly dataSource: DataSource) {}

  @Get()
  @Endpoint({summary: 'Check that the database answers', access: 'public', response: emptySchema})
  async getHealth() {
    await this.dataSource.query('SELECT 1').catch(() => {
      throw new ServiceUnavailableError('DATABASE_UNAVAILABLE', 'The database did not answer SELECT 1');
    });
    return {};
  }
}

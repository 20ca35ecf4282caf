import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {SETTINGS, type Settings} from '../settings/settings.js';
import {createConnectionOptions} from './connection-options.js';

@Module({
  imports: [
    TypeOrmModule.forRootAsync({
      inject: [SETTINGS],
      useFactory: (settings: Settings) => ({...createConnectionOptions(settings.DATABASE_URL), autoLoadEntities: true}),
    }),
  ],
})
export class DatabaseModule {}

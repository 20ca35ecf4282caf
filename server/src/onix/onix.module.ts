import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {OnixController} from './onix.controller.js';
import {OnixService} from './onix.service.js';
import {ReferenceTitle} from './reference-title.entity.js';

@Module({
  imports: [TypeOrmModule.forFeature([ReferenceTitle])],
  controllers: [OnixController],
  providers: [OnixService],
})
export class OnixModule {}

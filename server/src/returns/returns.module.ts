import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {ReturnLine} from './return-line.entity.js';
import {Return} from './return.entity.js';

@Module({imports: [TypeOrmModule.forFeature([Return, ReturnLine])]})
export class ReturnsModule {}

import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {Customer} from './customer.entity.js';

@Module({imports: [TypeOrmModule.forFeature([Customer])]})
export class CustomersModule {}

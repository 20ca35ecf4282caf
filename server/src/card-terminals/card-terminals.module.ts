import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {CardTerminal} from './card-terminal.entity.js';
import {CardTerminalsController} from './card-terminals.controller.js';
import {CardTerminalsService} from './card-terminals.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([CardTerminal])],
  controllers: [CardTerminalsController],
  providers: [CardTerminalsService],
})
export class CardTerminalsModule {}

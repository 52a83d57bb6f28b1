import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {Correction} from './correction.entity';
import {CorrectionsController} from './corrections.controller';
import {CorrectionsService} from './corrections.service';

@Module({
  imports: [TypeOrmModule.forFeature([Correction])],
  controllers: [CorrectionsController],
  providers: [CorrectionsService],
  exports: [CorrectionsService],
})
export class CorrectionsModule {}

import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {Correction} from './correction.entity';
import {CorrectionsController} from './corrections.controller';

@Module({
  imports: [TypeOrmModule.forFeature([Correction])],
  controllers: [CorrectionsController],
})
export class CorrectionsModule {}

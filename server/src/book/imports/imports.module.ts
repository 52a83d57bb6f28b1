import {Module} from '@nestjs/common';
import {TypeOrmModule} from '@nestjs/typeorm';
import {ImportEntity} from './import.entity';
import {ImportedRow} from './imported-row.entity';
import {ImportsController} from './imports.controller';
import {ImportsService} from './imports.service';

@Module({
  imports: [TypeOrmModule.forFeature([ImportEntity, ImportedRow])],
  controllers: [ImportsController],
  providers: [ImportsService],
})
export class ImportsModule {}

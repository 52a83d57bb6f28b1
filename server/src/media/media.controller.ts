import {
  Controller,
  Delete,
  Get,
  HttpCode,
  Param,
  Post,
  Req,
  StreamableFile,
} from '@nestjs/common';
import {
  ApiBody,
  ApiConsumes,
  ApiCreatedResponse,
  ApiOkResponse,
  ApiProduces,
} from '@nestjs/swagger';
import {uploadSchema, type Upload} from '@tsumoreshi/core/api/media';
import type {FastifyRequest} from 'fastify';
import {createZodDto} from 'nestjs-zod';
import {MemberId} from '../auth/member-id.decorator';
import {RateLimit} from '../rate-limits/rate-limit.decorator';
import {MediaService} from './media.service';
import {uploadedBytes} from './uploaded-bytes';

class UploadDto extends createZodDto(uploadSchema) {}
class KeyParam extends createZodDto(uploadSchema.pick({key: true})) {}

const BYTES = {type: 'string', format: 'binary'};

@Controller('media')
export class MediaController {
  constructor(private readonly media: MediaService) {}

  @Post()
  @RateLimit('upload')
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {type: 'object', properties: {file: BYTES}, required: ['file']},
  })
  @ApiCreatedResponse({type: UploadDto})
  async upload(
    @MemberId() memberId: string,
    @Req() request: FastifyRequest,
  ): Promise<Upload> {
    return this.media.upload(memberId, await uploadedBytes(request));
  }

  @Get(':key')
  @ApiProduces('image/jpeg')
  @ApiOkResponse({schema: BYTES})
  async download(
    @MemberId() memberId: string,
    @Param() {key}: KeyParam,
  ): Promise<StreamableFile> {
    return new StreamableFile(await this.media.download(memberId, key), {
      type: 'image/jpeg',
    });
  }

  @Delete(':key')
  @HttpCode(204)
  remove(
    @MemberId() memberId: string,
    @Param() {key}: KeyParam,
  ): Promise<void> {
    return this.media.remove(memberId, key);
  }
}

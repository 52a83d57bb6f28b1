import {
  Controller,
  Delete,
  Get,
  HttpCode,
  Param,
  Post,
  Query,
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
import {
  uploadQuerySchema,
  uploadSchema,
  type Upload,
} from '@tsumoreshi/core/api/media';
import type {FastifyRequest} from 'fastify';
import {createZodDto} from 'nestjs-zod';
import {IdParam} from '../../platform/http/id-param';
import {refusalFor} from '../../platform/http/refusal-for';
import {withSpooled} from '../../platform/photos/spool';
import {RateLimit} from '../../platform/rate-limits/rate-limit.decorator';
import {RateLimitsService} from '../../platform/rate-limits/rate-limits.service';
import {RequestedBook, type BookAccess} from '../book-access';
import {MediaService} from './media.service';
import {uploadedChunks} from './uploaded-chunks';

class UploadDto extends createZodDto(uploadSchema) {}
class UploadQueryDto extends createZodDto(uploadQuerySchema) {}
class KeyParam extends createZodDto(uploadSchema.pick({key: true})) {}

const BYTES = {type: 'string', format: 'binary'};

@Controller('media')
export class MediaController {
  constructor(
    private readonly media: MediaService,
    private readonly limits: RateLimitsService,
  ) {}

  @Post()
  @RateLimit('upload')
  @ApiConsumes('multipart/form-data')
  @ApiBody({
    schema: {type: 'object', properties: {file: BYTES}, required: ['file']},
  })
  @ApiCreatedResponse({type: UploadDto})
  async upload(
    @RequestedBook() access: BookAccess,
    @Query() {uploadId}: UploadQueryDto,
    @Req() request: FastifyRequest,
  ): Promise<Upload> {
    try {
      return await withSpooled(uploadedChunks(request), file =>
        this.media.upload(access, file, uploadId),
      );
    } catch (error) {
      // A phone keeps trying through a fault of ours, and would have no uploads left once it is mended.
      if (!refusalFor(error)) {
        await this.limits.giveBack('upload', access.memberId);
      }
      throw error;
    }
  }

  @Get('uploads/:id')
  @ApiOkResponse({type: UploadDto})
  findUpload(
    @RequestedBook() access: BookAccess,
    @Param() {id}: IdParam,
  ): Promise<Upload> {
    return this.media.findUpload(access, id);
  }

  @Get(':key')
  @ApiProduces('image/jpeg')
  @ApiOkResponse({schema: BYTES})
  async download(
    @RequestedBook() access: BookAccess,
    @Param() {key}: KeyParam,
  ): Promise<StreamableFile> {
    return new StreamableFile(await this.media.download(access, key), {
      type: 'image/jpeg',
    });
  }

  @Delete(':key')
  @HttpCode(204)
  remove(
    @RequestedBook() access: BookAccess,
    @Param() {key}: KeyParam,
  ): Promise<void> {
    return this.media.remove(access, key);
  }
}

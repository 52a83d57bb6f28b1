import {Module} from '@nestjs/common';

/** Everything that a member keeps in the book, and the points that it earns. */
@Module({})
export class BookModule {}

import {
  PORTAL_SESSION_HEADER,
  portalImportRequestSchema,
  portalImportSchema,
  portalListSchema,
} from '@leeway/protocol/portal';
import type { Portal, PortalImport, PortalImportRequest } from '@leeway/protocol/portal';
import {
  Body,
  Controller,
  Get,
  Header,
  Headers,
  HttpCode,
  HttpStatus,
  Post,
  UseGuards,
} from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import { Throttle, ThrottlerGuard } from '@nestjs/throttler';
import { Refusal } from '../common/refusal.js';
import { PortalService } from './portal.service.js';

/** For each network address. A campus shares one, and a phone imports about once an hour. */
const IMPORTS_PER_MINUTE = 60;

const ONE_COOKIE = /^[\w.-]{1,128}=[!-:<-~]{1,2048}$/;

@Controller('portal')
export class PortalController {
  constructor(private readonly portals: PortalService) {}

  @Get()
  @ApiOkResponse({ standardSchema: portalListSchema })
  list(): Portal[] {
    return this.portals.list();
  }

  @Post('import')
  @UseGuards(ThrottlerGuard)
  @Throttle({ default: { limit: IMPORTS_PER_MINUTE } })
  @HttpCode(HttpStatus.OK)
  @Header('Cache-Control', 'no-store')
  @ApiOkResponse({ standardSchema: portalImportSchema })
  import(
    @Body({ schema: portalImportRequestSchema }) { portalId }: PortalImportRequest,
    @Headers(PORTAL_SESSION_HEADER) cookie: string | undefined,
  ): Promise<PortalImport> {
    if (!cookie || !ONE_COOKIE.test(cookie)) {
      throw new Refusal(
        'invalid_request',
        `${PORTAL_SESSION_HEADER}: Must be one cookie, as name=value`,
      );
    }
    return this.portals.import(portalId, cookie);
  }
}

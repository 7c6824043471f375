import {
  changePasswordRequestSchema,
  deleteAccountRequestSchema,
  loginRequestSchema,
  recoverRequestSchema,
  registeredSchema,
  registerRequestSchema,
  signedInSchema,
} from '@leeway/protocol/auth';
import type {
  ChangePasswordRequest,
  Credentials,
  DeleteAccountRequest,
  RecoverRequest,
  Registered,
  SignedIn,
} from '@leeway/protocol/auth';
import { Body, Controller, HttpCode, HttpStatus, Post, UseGuards } from '@nestjs/common';
import { ApiBearerAuth, ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { ThrottlerGuard } from '@nestjs/throttler';
import { AccountsService } from './accounts.service.js';
import type { Token } from './token.entity.js';
import { Caller, TokenGuard } from './token.guard.js';
import { TokensService } from './tokens.service.js';

@Controller('auth')
@UseGuards(ThrottlerGuard)
export class AuthController {
  constructor(
    private readonly accounts: AccountsService,
    private readonly tokens: TokensService,
  ) {}

  @Post('register')
  @ApiCreatedResponse({ standardSchema: registeredSchema })
  register(@Body({ schema: registerRequestSchema }) body: Credentials): Promise<Registered> {
    return this.accounts.register(body);
  }

  @Post('login')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: signedInSchema })
  login(@Body({ schema: loginRequestSchema }) body: Credentials): Promise<SignedIn> {
    return this.accounts.login(body);
  }

  @Post('recover')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: registeredSchema })
  recover(@Body({ schema: recoverRequestSchema }) body: RecoverRequest): Promise<Registered> {
    return this.accounts.recover(body);
  }

  @Post('logout')
  @UseGuards(TokenGuard)
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiBearerAuth()
  logout(@Caller() caller: Token): Promise<void> {
    return this.tokens.revoke(caller);
  }

  @Post('change-password')
  @UseGuards(TokenGuard)
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiBearerAuth()
  changePassword(
    @Caller() caller: Token,
    @Body({ schema: changePasswordRequestSchema }) body: ChangePasswordRequest,
  ): Promise<void> {
    return this.accounts.changePassword(caller, body);
  }

  @Post('delete-account')
  @UseGuards(TokenGuard)
  @HttpCode(HttpStatus.NO_CONTENT)
  @ApiBearerAuth()
  deleteAccount(
    @Caller() caller: Token,
    @Body({ schema: deleteAccountRequestSchema }) body: DeleteAccountRequest,
  ): Promise<void> {
    return this.accounts.delete(caller, body.password);
  }
}

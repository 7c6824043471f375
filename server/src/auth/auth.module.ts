import { Module } from '@nestjs/common';
import { TypeOrmModule } from '@nestjs/typeorm';
import { AccountsService } from './accounts.service.js';
import { AuthController } from './auth.controller.js';
import { PasswordAttempts } from './password-attempts.entity.js';
import { PasswordsService } from './passwords.service.js';
import { Token } from './token.entity.js';
import { TokensService } from './tokens.service.js';

@Module({
  imports: [TypeOrmModule.forFeature([Token, PasswordAttempts])],
  controllers: [AuthController],
  providers: [AccountsService, PasswordsService, TokensService],
  exports: [TokensService],
})
export class AuthModule {}

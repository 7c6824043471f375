type WithEmail = { email: string } | undefined;

export type SyncRoutes = {
  SignIn: WithEmail;
  Register: WithEmail;
  ResetPassword: WithEmail;
  RecoveryCode: undefined;
  SyncPassphrase: undefined;
  SyncAccount: undefined;
  SyncProblems: undefined;
  ChangePassphrase: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
};

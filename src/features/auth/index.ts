export { CreateAccountScreen } from './CreateAccountScreen';
export { ForgotPasswordScreen } from './ForgotPasswordScreen';
export { UnverifiedEmailNotice } from './UnverifiedEmailNotice';
export { WelcomeScreen } from './WelcomeScreen';

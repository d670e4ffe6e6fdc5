export { SignInFlow as default } from '@/components/account/SignInFlow';

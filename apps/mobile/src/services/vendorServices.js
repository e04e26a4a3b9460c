import { billing } from './billing';
import { crashReporter } from './crashReporter';
import { googleSignIn } from './googleSignIn';
import { pushService } from './pushService';

export const vendorServices = { billing, crashReporter, googleSignIn, pushService };

import { profileEndpoints } from "@homesum/domain/profile/schemas.ts";
import { userRoute } from "../../http/route.ts";
import { deleteProfile, presentProfile, updateProfile } from "./profile.ts";

export const profileRoutes = [
  userRoute(profileEndpoints.read, async ({ profile, now }) => presentProfile(profile, now)),
  userRoute(profileEndpoints.update, (scope, { body }) => updateProfile(scope, body)),
  userRoute(profileEndpoints.remove, deleteProfile),
];

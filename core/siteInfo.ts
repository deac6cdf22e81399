/** What the app needs to know about the server that it talks to: `GET /site`. */
export interface SiteInfo {
  publicUrl: string;
  demo: boolean;
  phoneSignIn: boolean;
  passwordResetByMail: boolean;
  mapTileUrl: string | null;
  contactEmail: string | null;
}

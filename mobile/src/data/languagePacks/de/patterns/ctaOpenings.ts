export const SAVE_POST = '[Speichere dir|Speichern Sie sich|Speichert euch] den Beitrag';
export const SHARE_POST = '[Teile|Teilen Sie|Teilt] den Beitrag';

/** Apps that are recognized by name even when they are not installed, as a word class for both languages. */
export const POPULAR_APPS = `facebook | instagram | insta | twitter | tiktok | tik tok | snapchat | pinterest | reddit | linkedin
  | netflix | hulu | hbo [max] | disney [plus|+] | prime video | youtube [music] | twitch | spotify | pandora | audible | kindle
  | gmail | outlook | chrome | firefox | zoom | skype | slack | discord | messenger | whatsapp | telegram | uber [eats] | lyft
  | waze | paypal | venmo | ebay | airbnb | tinder | duolingo | dropbox | onenote | evernote | shazam
  | google (maps|photos|fotos|drive|docs|keep|meet|play|calendar|chrome)`;

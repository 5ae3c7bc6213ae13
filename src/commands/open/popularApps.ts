/** Apps that are recognized by name even when they are not installed, as a word class for both languages. */
export const POPULAR_APPS = `facebook | instagram | insta | twitter | tiktok | tik tok | snapchat | pinterest | reddit | linkedin
  | netflix | hulu | hbo [max] | disney [plus|+] | prime video | youtube [music] | twitch | spotify | pandora | audible | kindle
  | gmail | outlook | chrome | firefox | zoom | skype | slack | discord | messenger | whatsapp | telegram | uber [eats] | lyft
  | waze | paypal | venmo | ebay | airbnb | tinder | duolingo | dropbox | onenote | evernote | shazam
  | candy crush | pokemon go | minecraft | roblox | cabify | glovo | wallapop | doordash | instacart | etsy | aliexpress
  | strava | fitbit | deezer | soundcloud | tumblr | viber | wechat | onedrive | apple (music|tv) | microsoft (teams|word|excel)
  | google (maps|photos|fotos|drive|docs|keep|meet|play|calendar|chrome)`;

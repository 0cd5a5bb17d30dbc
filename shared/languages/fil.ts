/*
 * Filipino, model-translated: everyday Taglish, as a kind supervisor would say it at the gate.
 *
 * Say "ka" and "mo", with no "po", and avoid the "ay" order. An English verb takes a hyphen: mag-clock in, nag-file,
 * i-approve, na-approve, i-send, naka-leave. Write `{{count, na}} araw`, which gives "3 araw" and "4 na araw".
 *
 * These stay in English: overtime, undertime, late, absent, leave, shift, schedule, rest day, holiday, break, half day,
 * night differential, cutoff, payslip, payroll, 13th month, allowance, loan, cash advance, reimbursement, tax, rate,
 * punch, missed punch, clock in, clock out, official business, request, approver, Tier 1, HR, admin area, site, zone,
 * kiosk, selfie, face check, reference photo, location, phone, device, server, code, PIN, e-mail, sign in, offline.
 *
 * pay, wages      sahod          deduction       kaltas          take-home, net pay   maiuuwing sahod
 * earnings        kita           instalment      hulog           paid, unpaid         may bayad, walang bayad
 * amount          halaga         left, balance   natitira        payday               araw ng sahod
 * day, hour       araw, oras     date            petsa           work, come to work   trabaho, pumasok
 * office          opisina        photo           litrato         colleague            katrabaho
 * reason          dahilan        stand-in        kapalit         counts, is counted   mabibilang, nabilang
 * approved        approved       rejected        na-reject       cancelled            na-cancel
 * pending, waits  naghihintay    decide          desisyunan      try again            subukan ulit
 */

export const formats = {
  /** A number that is said with a final consonant (apat, anim, siyam) is linked to its noun by "na". */
  na: (count: string) => (/[469]$/.test(count) ? `${count} na` : count),
};

export const sentences = {
  // Dates and durations
  'Mon, Tue, Wed, Thu, Fri, Sat, Sun': 'Lun, Mar, Miy, Huw, Biy, Sab, Lin',
  'Jan, Feb, Mar, Apr, May, Jun, Jul, Aug, Sep, Oct, Nov, Dec':
    'Ene, Peb, Mar, Abr, Mayo, Hun, Hul, Ago, Set, Okt, Nob, Dis',
  'January, February, March, April, May, June, July, August, September, October, November, December':
    'Enero, Pebrero, Marso, Abril, Mayo, Hunyo, Hulyo, Agosto, Setyembre, Oktubre, Nobyembre, Disyembre',
  '24 hours from {{time}}': '24 na oras mula {{time}}',
  '{{hours}} h': '{{hours}} oras',
  '{{minutes}} min': '{{minutes}} min',
  '{{hours}} h {{minutes}} min': '{{hours}} oras {{minutes}} min',

  // Choosing a language
  Language: 'Wika',
  'Translated from English by an AI model. If something is unclear, ask HR.':
    'AI model ang nag-translate nito mula sa English. Kung may malabo, magtanong sa HR.',
  'That language could not be loaded. Check your connection and try again.':
    'Hindi ma-load ang wikang iyon. I-check ang connection mo at subukan ulit.',

  // Corrections to pay
  'An earlier cutoff paid too much. {{amount}} of that will come off your pay for the days to come.':
    'Sobra ang naibayad sa naunang cutoff. {{amount}} pa ang ikakaltas sa sahod mo sa mga susunod na araw.',

  // The connection
  'This network doesn’t reach the server. Check your Wi-Fi or mobile data.':
    'Hindi umaabot sa server ang network na ito. I-check ang Wi-Fi o mobile data mo.',
  'Can’t reach the server. Check your connection and try again.':
    'Hindi maka-connect sa server. I-check ang connection mo at subukan ulit.',
  'The server is not answering properly. Try again in a moment.': 'May problema ang server. Subukan ulit mamaya.',
  'Your session has ended. Sign in again.': 'Tapos na ang session mo. Mag-sign in ulit.',

  // Shared controls
  'Your sign-in can’t be read yet': 'Hindi pa mabasa ang sign-in mo',
  'This phone’s secure storage didn’t answer. Nothing is lost. Unlock the phone and try again.':
    'Hindi sumagot ang secure storage ng phone na ito. Walang nawala. I-unlock ang phone at subukan ulit.',
  'Try again': 'Subukan ulit',
  'Sign in with a new code': 'Mag-sign in gamit ang bagong code',
  'This screen didn’t load': 'Hindi nag-load ang screen na ito',
  'What you had saved is safe. Check your connection, and reload.':
    'Safe ang mga na-save mo. I-check ang connection mo at mag-reload.',
  Reload: 'I-reload',
  'Zoom out': 'Liitan',
  'Zoom in': 'Lakihan',
  'Enlarge the photo': 'Palakihin ang litrato',
  'Recovery code': 'Recovery code',
  'Each works once. If you have none, an owner or whoever runs the server can reset your app.':
    'Isang beses lang gumagana ang bawat isa. Kung wala ka nito, puwedeng i-reset ng owner o ng may hawak ng server ang app mo.',
  'Code from the app': 'Code galing sa app',
  'Use the app’s code': 'Gamitin ang code ng app',
  'Use a recovery code': 'Gumamit ng recovery code',
  'One-time code': 'One-time code',
  'Check the {{field}}: {{message}}': 'I-check ang {{field}}: {{message}}',
  'Not saved yet. Correct the fields marked in red.': 'Hindi pa na-save. Itama ang mga naka-pula.',
  Save: 'I-save',
  'Your role can read this, and not change it.': 'Sa role mo, puwede mo itong basahin pero hindi baguhin.',
  'Load their version': 'I-load ang version nila',
  'Choose another': 'Pumili ng iba',
  'Choose a photo': 'Pumili ng litrato',
  Remove: 'Alisin',
  'This file can’t be read as a photo. Choose another.': 'Hindi mabasa ang file na ito bilang litrato. Pumili ng iba.',
  page: 'page',
  '{{first}}–{{last}} of {{all}}': '{{first}}–{{last}} sa {{all}}',
  'Select {{name}}': 'Piliin: {{name}}',
  '{{count}} of {{total}} selected': '{{count}} sa {{total}} ang napili',
  'Select none': 'Walang piliin',
  'Select all': 'Piliin lahat',
  'Previous {{noun}}': 'Nakaraang {{noun}}',
  'Next {{noun}}': 'Susunod na {{noun}}',
  Close: 'Isara',
  'Go back': 'Bumalik',
  'Choose…': 'Pumili…',
  'Clear {{label}}': 'Burahin: {{label}}',
  Done: 'Tapos na',
  New: 'Bago',
  Clear: 'Burahin',
  Search: 'Maghanap',
  'Nothing matches.': 'Walang nahanap.',
  'There are none yet. Add one first.': 'Wala pa. Magdagdag muna ng isa.',
  'Search to find the other {{count}}.': 'Mag-search para makita ang {{count}} pa.',
  'Outside your role': 'Hindi sakop ng role mo',
  Back: 'Bumalik',
  'Loading…': 'Naglo-load…',
  Retry: 'Subukan ulit',
  'Closed for now': 'Sarado muna',
  'Not open to you': 'Hindi ito bukas sa iyo',
  'Nothing to show': 'Walang maipakita',
  'You’re offline': 'Offline ka',
  'This didn’t load': 'Hindi ito nag-load',
  'You’re offline. This is what was last loaded.': 'Offline ka. Ito ang huling na-load.',
  'Nothing was saved.': 'Walang na-save.',
  'Discard your changes?': 'Itatapon ang mga binago mo?',
  'What you entered has not been saved.': 'Hindi pa na-save ang mga inilagay mo.',
  Discard: 'Itapon',
  'Keep editing': 'Ituloy ang pag-edit',
  'Something went wrong. Try again.': 'Nagkaproblema. Subukan ulit.',

  // Signing in
  'Honest time, exact pay': 'Tapat na oras, eksaktong sahod',
  'Sign in': 'Mag-sign in',
  'The mailed code has expired. Start again for a new one.':
    'Expired na ang code sa e-mail. Magsimula ulit para makakuha ng bago.',
  'Start again': 'Magsimula ulit',
  'Only my time clock': 'Time clock ko lang',
  'A code is e-mailed only if HR has an address for you. If not, ask HR or your manager for a new one.':
    'May darating lang na code kung may e-mail address ka sa HR. Kung wala, humingi ng bagong code sa HR o sa manager mo.',
  'A code is sent only if HR has {{login}} on file, so check its spelling and your spam folder. Up to {{count}} are sent at a time, and each works for {{minutes}} minutes.':
    'May darating lang na code kung nasa record ng HR ang {{login}}, kaya i-check ang spelling at ang spam folder mo. Hanggang {{count}} lang ang sabay-sabay na code, at {{minutes, na}} minuto gumagana ang bawat isa.',
  'HR has your request. Sign in again once they have released a device.':
    'Nasa HR na ang request mo. Mag-sign in ulit kapag nakapag-release na sila ng device.',
  'Ask HR now': 'Sabihan na ang HR',
  'Change e-mail': 'Palitan ang e-mail',
  'Send a new code': 'Mag-send ng bagong code',
  'Open Tapat in your browser': 'Buksan ang Tapat sa browser mo',
  'This page is inside another app, which may block the camera and forget that you signed in.':
    'Nasa loob ng ibang app ang page na ito. Baka harangin nito ang camera at makalimutang naka-sign in ka.',
  'If nothing opens, choose “Open in browser” in this app’s menu, or copy the link and paste it there.':
    'Kung walang bumukas, piliin ang “Open in browser” sa menu ng app na ito, o i-copy ang link at i-paste sa browser.',
  'Copy the link': 'I-copy ang link',
  'This is my browser': 'Ito na ang browser ko',
  'E-mail': 'E-mail',
  'Send code': 'I-send ang code',
  'No e-mail? Type your employee number, and ask HR for a code.':
    'Walang e-mail? I-type ang employee number mo, at humingi ng code sa HR.',
  'Privacy notice': 'Privacy notice',
  'Your company’s server': 'Server ng kumpanya mo',
  'Use this server': 'Gamitin ang server na ito',
  'Use only an address that HR gave you. Your selfies and location are sent there.':
    'Address lang na galing sa HR ang gamitin. Doon napupunta ang mga selfie at location mo.',
  'Server address': 'Address ng server',
  'Server: {{address}}': 'Server: {{address}}',
  'Choose a server': 'Pumili ng server',
  'If {{login}} is on file, a code is on its way. It lasts {{minutes}} minutes.':
    'Kung nasa record ang {{login}}, parating na ang code. Gagana ito nang {{minutes, na}} minuto.',
  'Enter the code that HR or your manager gave you, or the one in your e-mail.':
    'Ilagay ang code na bigay ng HR o ng manager mo, o ang nasa e-mail mo.',
  Welcome: 'Welcome',
  'We’ll e-mail you a one-time code. There is no password to remember.':
    'Padadalhan ka namin ng code sa e-mail. Walang password na kailangang tandaan.',
  'Enter your code': 'Ilagay ang code mo',
  'One more step': 'Isa na lang',
  'Enter the code that your authenticator app shows for Tapat.':
    'Ilagay ang code para sa Tapat na nasa authenticator app mo.',
  'Back to the admin area': 'Bumalik sa admin area',
  'Back to my time clock': 'Bumalik sa time clock ko',
  'Back to the kiosk': 'Bumalik sa kiosk',
  'Set up a kiosk': 'Mag-set up ng kiosk',
  '{{count}} punch not sent yet': '{{count, na}} punch ang hindi pa na-send',
  '{{count}} punches not sent yet': '{{count, na}} punch ang hindi pa na-send',
  'They are sent when the person who made them signs in here. If you now use another device, file these times there as missed punches.':
    'Mase-send ang mga ito kapag nag-sign in dito ang nag-punch. Kung iba na ang device mo, i-file doon ang mga oras na ito bilang missed punch.',
  'Open in my browser': 'Buksan sa browser ko',
  'Open in Safari': 'Buksan sa Safari',
  'Enter an address, such as tapat.company.ph.': 'Maglagay ng address, gaya ng tapat.company.ph.',
  'The address must start with https://.': 'Dapat nagsisimula sa https:// ang address.',
  'No Tapat server answers there. Check the address and your connection.':
    'Walang Tapat server na sumasagot diyan. I-check ang address at ang connection mo.',
  'Use this device as your time clock?': 'Gagamitin ang device na ito bilang time clock mo?',
  'If you can punch from it, it will count toward your own device limit.':
    'Kung makakapag-punch ka rito, kasama na ito sa device limit mo.',
  'Use this device': 'Gamitin ang device na ito',
  'Device limit reached, ask HR to release a device': 'Puno na ang device limit mo, magpa-release ng device sa HR',

  // Home and the tabs
  'HR has yet to accept it': 'Hindi pa ito tinatanggap ng HR',
  'Your request has yet to be approved': 'Hindi pa approved ang request mo',
  'Clocked in {{when}}': 'Nag-clock in noong {{when}}',
  'Clocked out {{when}}': 'Nag-clock out noong {{when}}',
  'Worked {{worked}} · Break {{taken}} of {{allowed}}': 'Trabaho: {{worked}} · Break: {{taken}} sa {{allowed}}',
  'Worked {{worked}} · Break {{taken}}': 'Trabaho: {{worked}} · Break: {{taken}}',
  'No punches yet': 'Wala pang punch',
  'Punch state': 'Status ng punch',
  'On break': 'Naka-break',
  In: 'In',
  Out: 'Out',
  'Work is suspended from {{start}} until {{end}}': 'Walang pasok mula {{start}} hanggang {{end}}',
  'Work is suspended from {{start}}': 'Walang pasok mula {{start}}',
  'Work is suspended until {{end}}': 'Walang pasok hanggang {{end}}',
  'Work is suspended': 'Suspended ang pasok',
  'That time is not counted as absence, lateness or undertime.':
    'Hindi ka absent, late o undertime sa mga oras na iyon.',
  'No clock-in for {{time}}': 'Walang clock-in para sa {{time}}',
  'If you have been at work, file the punch that you missed. If you have just arrived, clock in.':
    'Kung kanina ka pa nasa trabaho, i-file ang nakalimutan mong punch. Kung kararating mo lang, mag-clock in.',
  'File missed clock-in': 'I-file ang missed clock-in',
  'File leave': 'Mag-file ng leave',
  'Clock in with the Tapat phone app': 'Sa Tapat phone app mag-clock in',
  'Your workplace takes no punches from a browser. Ask HR where to get the app. Everything else works here.':
    'Hindi puwedeng mag-punch sa browser sa pinapasukan mo. Itanong sa HR kung saan makukuha ang app. Gumagana rito ang lahat ng iba pa.',
  'Clock in on your other device. This browser can punch only in its place.':
    'Sa isa mong device mag-clock in. Makakapag-punch lang ang browser na ito kung ito ang ipapalit doon.',
  'HR has your request.': 'Nasa HR na ang request mo.',
  'See my devices': 'Tingnan ang mga device ko',
  'You don’t need to clock in': 'Hindi mo kailangang mag-clock in',
  'Your workdays count as worked in full.': 'Buo ang bilang sa bawat araw na may pasok ka.',
  'Your photos are with HR': 'Nasa HR na ang mga litrato mo',
  'You can clock in once they are approved. You’ll get a message.':
    'Makakapag-clock in ka kapag approved na ang mga ito. May darating sa iyong message.',
  'Retake photos': 'Ulitin ang mga litrato',
  'Your face isn’t enrolled yet': 'Hindi pa naka-enroll ang mukha mo',
  'Take three reference photos. You can clock in once HR has approved them.':
    'Kumuha ng tatlong reference photo. Makakapag-clock in ka kapag na-approve na ng HR.',
  'Reference photos': 'Mga reference photo',
  'For you': 'Para sa iyo',
  Messages: 'Mga message',
  'Mark all read': 'Nabasa ko na lahat',
  'No messages': 'Walang message',
  'Decisions on your requests, new payslips and announcements will show here.':
    'Dito lalabas ang sagot sa mga request mo, mga bagong payslip at mga announcement.',
  'It is on its way. The signal may be weak.': 'Sine-send pa ito. Baka mahina ang signal.',
  'Time clock': 'Time clock',
  'Waiting punches': 'Mga punch na naghihintay',
  'Each keeps the time at which you made it.': 'Ang oras ng pag-punch mo pa rin ang masusunod.',
  'Send now': 'I-send na',
  'Nothing is waiting': 'Walang naghihintay',
  'All your punches have reached the server. One made with no signal waits here until it can be sent.':
    'Nakarating na sa server ang lahat ng punch mo. Kapag nag-punch ka nang walang signal, dito muna ito hanggang ma-send.',
  'This device also holds {{count}} punch of another employee or server, to be sent at their next sign-in.':
    'May {{count, na}} punch din sa device na ito para sa ibang empleyado o server. Mase-send iyon sa susunod nilang sign-in.',
  'This device also holds {{count}} punches of another employee or server, to be sent at their next sign-in.':
    'May {{count, na}} punch din sa device na ito para sa ibang empleyado o server. Mase-send iyon sa susunod nilang sign-in.',
  '{{distance}} away, inside the zone': '{{distance}} ang layo, nasa loob ng zone',
  '{{distance}} away, outside the zone': '{{distance}} ang layo, nasa labas ng zone',
  '{{distance}} away, weak GPS signal': '{{distance}} ang layo, mahina ang GPS',
  '{{distance}} away, phone app only': '{{distance}} ang layo, phone app lang ang puwede',
  '{{distance}} away, mock location': '{{distance}} ang layo, mock location',
  'You need no zone today. Your place is recorded.': 'Hindi mo kailangan ng zone ngayon. Nire-record kung nasaan ka.',
  'Outside your office, use the phone app.': 'Sa labas ng opisina, phone app ang gamitin.',
  'Your distance shows once your location is known.': 'Lalabas ang layo mo kapag nakuha na ang location mo.',
  'No office yet': 'Wala pang opisina',
  'Ask HR to assign you to one.': 'Magpa-assign sa HR.',
  'HR has it. If HR accepts it, it keeps its time.':
    'Nasa HR na ito. Kapag tinanggap nila, ang oras nito ang masusunod.',
  'Your request for that time is waiting for approval.': 'Naghihintay ng approval ang request mo para sa oras na iyon.',
  'Your later clock-in counts. If you were at work before it, file a missed punch.':
    'Nabilang ang sumunod mong clock-in. Kung nasa trabaho ka na bago iyon, mag-file ng missed punch.',
  'Your clock-in of {{when}} is waiting for HR': 'Naghihintay sa HR ang clock-in mo noong {{when}}',
  'Your clock-out of {{when}} is waiting for HR': 'Naghihintay sa HR ang clock-out mo noong {{when}}',
  'Your clock-in of {{when}} was not counted': 'Hindi nabilang ang clock-in mo noong {{when}}',
  'Your clock-out of {{when}} was not counted': 'Hindi nabilang ang clock-out mo noong {{when}}',
  'Dismiss this punch?': 'Aalisin ang punch na ito?',
  'It will not be paid unless you have punched again or filed a missed punch.':
    'Hindi ito mababayaran, maliban kung nag-punch ka ulit o nag-file ng missed punch.',
  Dismiss: 'Alisin',
  'File missed punch': 'Mag-file ng missed punch',
  'Send again': 'I-send ulit',
  '{{count}} punches are waiting for HR': '{{count, na}} punch ang naghihintay sa HR',
  '{{count}} punches were not counted': '{{count, na}} punch ang hindi nabilang',
  'If HR accepts them, they keep their times.': 'Kapag tinanggap ng HR, ang oras ng mga ito ang masusunod.',
  'See the punches': 'Tingnan ang mga punch',
  'Official business': 'Official business',
  'Rest day': 'Rest day',
  'On call': 'On call',
  'Start between {{earliest}} and {{latest}}': 'Pumasok sa pagitan ng {{earliest}} at {{latest}}',
  'Ends {{duration}} later': 'Uwian pagkalipas ng {{duration}}',
  'No shift yet': 'Wala pang shift',
  'HR has not given you a schedule.': 'Wala ka pang schedule mula sa HR.',
  'At {{office}}': 'Sa {{office}}',
  'Sending…': 'Sine-send…',
  '{{count}} punch waiting': '{{count, na}} punch ang naghihintay',
  '{{count}} punches waiting': '{{count, na}} punch ang naghihintay',
  'The server isn’t answering': 'Hindi sumasagot ang server',
  'You can still clock in and out. Tap to retry.': 'Puwede ka pa ring mag-clock in at out. I-tap para subukan ulit.',
  'Messages, {{unread}} unread': 'Mga message, {{unread}} ang hindi pa nababasa',
  'Sign out': 'Mag-sign out',
  Home: 'Home',
  Time: 'Oras',
  Requests: 'Request',
  Payslips: 'Payslip',
  More: 'Iba pa',
  'The admin area isn’t open to you yet': 'Hindi pa bukas sa iyo ang admin area',
  'A colleague entered your e-mail address. Ask an owner to confirm that it is yours.':
    'Katrabaho ang naglagay ng e-mail address mo. Ipa-confirm sa owner na sa iyo ito.',
  'A colleague helped you sign in, so an owner must confirm that it is you.':
    'May katrabahong tumulong sa pag-sign in mo, kaya kailangang i-confirm ng owner na ikaw nga ito.',
  'A colleague helped you sign in, so payroll must confirm that it is you.':
    'May katrabahong tumulong sa pag-sign in mo, kaya kailangang i-confirm ng payroll na ikaw nga ito.',
  'You can clock in and file requests as usual.': 'Puwede ka pa ring mag-clock in at mag-file ng request.',
  'If they ask, read them this reference:': 'Kapag tinanong ka, basahin sa kanila ang reference na ito:',
  'Your pay and the admin area are closed for now': 'Sarado muna ang sahod mo at ang admin area',
  'Your pay is hidden for now': 'Nakatago muna ang sahod mo',

  // Punching
  'HR asks for new photos': 'Humihingi ang HR ng mga bagong litrato',
  'Your selfie': 'Selfie mo',
  'Turn the screen light off': 'Patayin ang ilaw ng screen',
  'Turn the screen light on': 'Buksan ang ilaw ng screen',
  'Precise location is not allowed': 'Hindi naka-allow ang precise location',
  'A punch must show where you are. Open this site’s settings beside the address bar, and allow precise location.':
    'Kailangang makita sa punch kung nasaan ka. Buksan ang settings ng site sa tabi ng address bar, at i-allow ang precise location.',
  'A punch must show where you are. Open Settings, and allow precise location for Tapat.':
    'Kailangang makita sa punch kung nasaan ka. Buksan ang Settings, at i-allow ang precise location para sa Tapat.',
  'Your location wasn’t found': 'Hindi makuha ang location mo',
  'Turn on location, and try again outdoors or near a window.':
    'I-on ang location, at subukan ulit sa labas o malapit sa bintana.',
  'The camera is not allowed': 'Hindi naka-allow ang camera',
  'A punch needs a selfie to show that it is you. Open this site’s settings beside the address bar, and allow the camera.':
    'Kailangan ng selfie para makitang ikaw ang nag-punch. Buksan ang settings ng site sa tabi ng address bar, at i-allow ang camera.',
  'A punch needs a selfie to show that it is you. Open Settings, and allow the camera for Tapat.':
    'Kailangan ng selfie para makitang ikaw ang nag-punch. Buksan ang Settings, at i-allow ang camera para sa Tapat.',
  'The camera didn’t start': 'Hindi bumukas ang camera',
  'Close other apps that use it, and try again.': 'Isara ang ibang app na gumagamit nito, at subukan ulit.',
  'Open Settings': 'Buksan ang Settings',
  'File official business': 'Mag-file ng official business',
  'Look straight ahead': 'Tumingin nang diretso',
  'Face the light, with no mask or cap.': 'Humarap sa liwanag, nang walang mask o cap.',
  Smile: 'Ngumiti',
  'If you wear glasses only on some days, put them on or take them off.':
    'Kung minsan ka lang nakasalamin, isuot o tanggalin ito ngayon.',
  'Change the light': 'Ibahin ang ilaw',
  'Take a few steps, or face another way, and look at the camera.':
    'Lumipat nang kaunti o humarap sa ibang direksyon, at tumingin sa camera.',
  'Photo {{number}}': 'Litrato {{number}}',
  'Retake photo {{number}}': 'Ulitin ang litrato {{number}}',
  'Photo {{number}} of {{count}}: {{name}}': 'Litrato {{number}} sa {{count}}: {{name}}',
  'Take photo {{number}}': 'Kunan ang litrato {{number}}',
  'Check your photos': 'I-check ang mga litrato mo',
  'Send to HR': 'I-send sa HR',
  '{{distance}} from {{office}} (±{{accuracy}})': '{{distance}} mula sa {{office}} (±{{accuracy}})',
  'You need no zone today. Your place is known to ±{{accuracy}}.':
    'Hindi mo kailangan ng zone ngayon. Nakuha ang location mo (±{{accuracy}}).',
  'You have no office yet. Ask HR to assign you to one.': 'Wala ka pang opisina. Magpa-assign sa HR.',
  'Finding where you are…': 'Hinahanap kung nasaan ka…',
  'Accurate to {{distance}} so far': '{{distance}} pa ang accuracy sa ngayon',
  'GPS accuracy': 'Accuracy ng GPS',
  'A punch needs {{distance}} or better.': 'Kailangang {{distance}} o mas mababa para makapag-punch.',
  'Low GPS accuracy': 'Mahina ang GPS',
  'No GPS signal yet': 'Wala pang GPS signal',
  'Step outside or near a window, and keep this screen open. Turning on Wi-Fi helps, even with no connection. It can take a minute.':
    'Lumabas o lumapit sa bintana, at huwag isara ang screen na ito. Nakakatulong ang naka-on na Wi-Fi, kahit hindi naka-connect. Puwedeng umabot ito ng isang minuto.',
  'Stop waiting': 'Huwag nang maghintay',
  'The zone begins {{distance}} {{direction}} of you.': '{{distance}} pa ang zone, sa bandang {{direction}} mo.',
  'No selfie needed': 'Hindi kailangan ng selfie',
  'HR has exempted you from the face check.': 'In-exempt ka ng HR sa face check.',
  Submit: 'I-submit',
  'Take three reference photos': 'Kumuha ng tatlong reference photo',
  'What they are for': 'Para saan ang mga ito',
  'Each selfie is matched to them and to your latest clear selfies, so that nobody else can punch as you.':
    'Ikinukumpara ang bawat selfie sa mga ito at sa mga huli mong malinaw na selfie, para walang ibang makapag-punch para sa iyo.',
  'Who sees them': 'Sino ang nakakakita',
  'You and HR. They are kept encrypted on your company’s own server.':
    'Ikaw at ang HR. Naka-encrypt ang mga ito sa sariling server ng kumpanya mo.',
  'You can say no': 'Puwede kang tumanggi',
  'Now or later, HR can remove your photos and exempt you from the face check.':
    'Ngayon o kahit kailan, puwedeng alisin ng HR ang mga litrato mo at i-exempt ka sa face check.',
  'I consent to my face being used to check my punches':
    'Pumapayag akong gamitin ang mukha ko sa pag-check ng mga punch ko',
  'Open the camera': 'Buksan ang camera',
  'Face check': 'Face check',
  'Waiting for HR': 'Naghihintay sa HR',
  'You will get a message once HR has looked at your photos. New ones would take their place.':
    'May darating sa iyong message kapag natingnan na ng HR ang mga litrato mo. Kapag kumuha ka ng bago, iyon ang papalit.',
  'Your photos': 'Mga litrato mo',
  'With three, your selfies pass more easily.': 'Kapag tatlo, mas madaling pumasa ang mga selfie mo.',
  'If your selfies are often refused, take new ones to replace these.':
    'Kung madalas ma-reject ang selfie mo, palitan ang mga ito ng bago.',
  Enrolled: 'Enrolled',
  Waiting: 'Naghihintay',
  Rejected: 'Na-reject',
  'This punch was not counted.': 'Hindi nabilang ang punch na ito.',
  'Back to Home': 'Bumalik sa Home',
  'You clocked in at home.': 'Nag-clock in ka sa bahay.',
  'You clocked out at home.': 'Nag-clock out ka sa bahay.',
  'You clocked in, and your place was recorded.': 'Naka-clock in ka na, at na-record kung nasaan ka.',
  'You clocked out, and your place was recorded.': 'Naka-clock out ka na, at na-record kung nasaan ka.',
  'You clocked in at your office.': 'Nag-clock in ka sa opisina mo.',
  'You clocked out at your office.': 'Nag-clock out ka sa opisina mo.',
  'You clocked in at {{office}}.': 'Nag-clock in ka sa {{office}}.',
  'You clocked out at {{office}}.': 'Nag-clock out ka sa {{office}}.',
  Accepted: 'Tinanggap',
  Saved: 'Na-save na',
  'Your punch keeps this time.': 'Ito pa rin ang oras ng punch mo.',
  'It is on its way to be checked.': 'Sine-send na ito para ma-check.',
  'You’ll be told if it is rejected.': 'Sasabihan ka kapag na-reject.',
  'A closed page can’t send it or remind you': 'Kapag sarado ang page, hindi ito mase-send at walang paalala',
  'A closed app may not send it': 'Kapag sarado ang app, baka hindi ito ma-send',
  'Now turn your head to your left': 'Ngayon, lumingon sa kaliwa mo',
  'Now turn your head to your right': 'Ngayon, lumingon sa kanan mo',
  'Halfway to your shoulder, with the phone still.': 'Kalahati lang papunta sa balikat, at huwag igalaw ang phone.',
  'With this photo, your punch counts at {{time}}.': 'Kapag nakunan na ito, {{time}} ang oras ng punch mo.',
  'Take photo': 'Kunan ng litrato',
  'Your clock-in counts at {{time}}': '{{time}} ang oras ng clock-in mo',
  'Your clock-out counts at {{time}}': '{{time}} ang oras ng clock-out mo',
  'That is the time of this selfie. Retake it to clock out at {{time}}.':
    'Iyon ang oras ng selfie na ito. Ulitin para {{time}} ang clock-out mo.',
  'Take selfie': 'Mag-selfie',
  Retake: 'Ulitin',
  'Clock in instead': 'Mag-clock in na lang',
  'Clock out instead': 'Mag-clock out na lang',
  'Sent to HR': 'Na-send na sa HR',
  'If HR accepts this punch, it keeps its time.':
    'Kapag tinanggap ng HR ang punch na ito, ang oras nito ang masusunod.',
  'You have no shift. It is kept, and counts once HR gives you one that it fits.':
    'Wala kang shift. Naka-save ang punch, at mabibilang kapag binigyan ka ng HR ng shift na tugma rito.',
  'Your first day is {{date}}. If you have started, ask HR to correct that date.':
    'Sa {{date}} pa ang unang araw mo. Kung nagsimula ka na, ipaayos sa HR ang petsa.',
  'Your last day was {{date}}. If you are still working, ask HR to correct that date.':
    'Noong {{date}} ang huling araw mo. Kung pumapasok ka pa, ipaayos sa HR ang petsa.',
  'It is too far from your shift’s hours. File overtime if you came early or stayed on, or ask HR to roster the shift that you worked.':
    'Masyado itong malayo sa oras ng shift mo. Mag-file ng overtime kung maaga kang pumasok o late kang umuwi, o ipalagay sa HR ang shift na pinasukan mo.',
  'Your overtime request is waiting for approval.': 'Naghihintay ng approval ang overtime request mo.',
  'Your clock-in won’t count yet': 'Hindi pa mabibilang ang clock-in mo',
  'Your clock-out won’t count yet': 'Hindi pa mabibilang ang clock-out mo',
  'Open the day': 'Tingnan ang araw',
  'That took a while, so your place is being checked again.': 'Medyo natagalan, kaya chine-check ulit kung nasaan ka.',
  'The camera gave no picture. Close other apps that use it and try again.':
    'Walang nakuhang litrato ang camera. Isara ang ibang app na gumagamit nito at subukan ulit.',
  'Clock In': 'Clock In',
  'Clock Out': 'Clock Out',
  'Start break': 'Mag-break',
  'End break': 'Tapusin ang break',
  Voided: 'Na-void',
  Phone: 'Phone',
  Browser: 'Browser',
  'Entered by HR': 'Inilagay ng HR',
  Terminal: 'Terminal',
  Kiosk: 'Kiosk',
  'Outside zone': 'Nasa labas ng zone',
  'Move inside the zone and try again.': 'Pumasok sa zone at subukan ulit.',
  'Turn on precise location, then try again outdoors or near a window.':
    'I-on ang precise location, saka subukan ulit sa labas o malapit sa bintana.',
  'Browser not allowed': 'Bawal ang browser',
  'From this place, you can punch only with the Tapat phone app.':
    'Sa lugar na ito, sa Tapat phone app ka lang puwedeng mag-punch.',
  'Mock location': 'Mock location',
  'Another app is setting this phone’s location. Turn it off under Developer options, then try again.':
    'May ibang app na nagse-set ng location ng phone na ito. I-off iyon sa Developer options, saka subukan ulit.',
  'Too dark': 'Masyadong madilim',
  'Face a lamp or a window, or let the screen light your face.':
    'Humarap sa ilaw o bintana, o ilawan ang mukha mo gamit ang screen.',
  Blurred: 'Malabo',
  'Wipe the lens, and hold the phone still until the selfie shows.':
    'Punasan ang lens, at huwag igalaw ang phone hanggang lumabas ang selfie.',
  'Too far away': 'Masyadong malayo',
  'Bring the phone closer, until your face fills the oval.': 'Ilapit ang phone hanggang mapuno ng mukha mo ang bilog.',
  'Looks like a print or a screen': 'Mukhang naka-print o nasa screen',
  'Take the selfie in person, in even, white light. You will be asked to turn your head too.':
    'Ikaw mismo ang mag-selfie, sa pantay at puting ilaw. Palilingunin ka rin.',
  'Photo used before': 'Nagamit na ang litrato',
  'This picture is the same as an earlier selfie or your reference photo. Take a new one.':
    'Pareho ito ng dati mong selfie o ng reference photo mo. Kumuha ng bago.',
  'Head turn needed': 'Kailangang lumingon',
  'Try again. After the selfie, turn your head as shown.':
    'Subukan ulit. Pagkatapos ng selfie, lumingon gaya ng nasa screen.',
  'Head turn not seen': 'Hindi nakita ang paglingon',
  'Keep the phone still, and turn your head halfway to the shoulder that the screen names.':
    'Huwag igalaw ang phone, at lumingon nang kalahati sa side na sinasabi ng screen.',
  'No face': 'Walang mukha',
  'Hold the phone at eye level, with your whole face in view and well lit.':
    'Itapat ang phone sa mata mo. Dapat kita at maliwanag ang buong mukha.',
  'More than one face': 'Higit sa isa ang mukha',
  'Step away from the person beside you and try again.': 'Lumayo sa katabi mo at subukan ulit.',
  'Face mismatch': 'Hindi tugma ang mukha',
  'The selfie doesn’t match your reference photo. Take off any mask or cap and try again.':
    'Hindi tugma ang selfie sa reference photo mo. Tanggalin ang mask o cap at subukan ulit.',
  'Phone clock changed': 'Nabago ang oras ng phone',
  'Set the date and time to automatic, then try again.': 'Gawing automatic ang date at time, saka subukan ulit.',
  'Sent too late': 'Huli nang na-send',
  'It reached the server after more than 24 hours, so it counts only if HR accepts it.':
    'Lampas 24 na oras bago ito nakarating sa server, kaya mabibilang lang kung tatanggapin ng HR.',
  'Light from behind': 'May ilaw sa likod mo',
  'A window or a lamp behind you puts your face in shadow. Turn to face it, and try again.':
    'Dumidilim ang mukha mo dahil sa bintana o ilaw sa likod mo. Humarap doon at subukan ulit.',
  north: 'north',
  'north-east': 'north-east',
  east: 'east',
  'south-east': 'south-east',
  south: 'south',
  'south-west': 'south-west',
  west: 'west',
  'north-west': 'north-west',

  // Reminders and waiting punches
  'Get reminders on time?': 'Gusto mong nasa oras ang mga paalala?',
  'Android can hold a reminder back until your shift has begun. Allow alarms and reminders on the next screen.':
    'Puwedeng i-delay ng Android ang paalala hanggang magsimula na ang shift mo. I-allow ang “Alarms & reminders” sa susunod na screen.',
  'No thanks': 'Huwag na',
  'Shift reminders': 'Mga paalala sa shift',
  'Your clock-in has not been sent': 'Hindi pa na-send ang clock-in mo',
  'Your clock-out has not been sent': 'Hindi pa na-send ang clock-out mo',
  'Open Tapat with a signal by {{when}}. A punch that arrives later needs HR to accept it.':
    'Buksan ang Tapat kung saan may signal bago mag-{{when}}. Kapag lumampas doon, kailangan pang tanggapin ng HR ang punch.',
  'Open Tapat with a signal as soon as you can. A punch that is over 24 hours old needs HR to accept it.':
    'Buksan agad ang Tapat kung saan may signal. Kapag lampas 24 na oras na ang punch, kailangan pa itong tanggapin ng HR.',
  'The server can’t be reached, so it is not sent yet.': 'Hindi maka-connect sa server, kaya hindi pa ito na-send.',
  'The server is busy. It will be sent again shortly.': 'Busy ang server. Ise-send ulit ito maya-maya.',
  'Your session had ended. It will be sent again shortly.': 'Natapos ang session mo. Ise-send ulit ito maya-maya.',
  'It could not be sent. It will be tried again shortly.': 'Hindi ito na-send. Susubukan ulit maya-maya.',
  'The server has it, and is still checking the selfie.': 'Nasa server na ito, at chine-check pa ang selfie.',
  'Its selfie is no longer on this device.': 'Wala na sa device na ito ang selfie nito.',
  Overtime: 'Overtime',
  'Time to clock in': 'Oras nang mag-clock in',
  '{{shift}} starts by {{time}}.': '{{shift}}: hanggang {{time}} ang pasok.',
  '{{shift}} starts at {{time}}.': '{{shift}}: {{time}} ang simula.',
  'Time to clock out': 'Oras nang mag-clock out',
  '{{shift}} ends at {{time}}.': '{{shift}}: {{time}} ang tapos.',
  'Your clock-in was not counted': 'Hindi nabilang ang clock-in mo',
  'Your clock-out was not counted': 'Hindi nabilang ang clock-out mo',
  'You can file a missed punch.': 'Puwede kang mag-file ng missed punch.',
  'Your clock-in is waiting for HR': 'Naghihintay sa HR ang clock-in mo',
  'Your clock-out is waiting for HR': 'Naghihintay sa HR ang clock-out mo',
  'It counts if HR accepts it.': 'Mabibilang ito kapag tinanggap ng HR.',
  'This device could not save the punch. Free some space and try again.':
    'Hindi ma-save ng device na ito ang punch. Magbawas ng laman at subukan ulit.',

  // The phone's permission prompts
  'Tapat takes a selfie when you clock in or out, to confirm that it is you.':
    'Kumukuha ng selfie ang Tapat tuwing nagka-clock in o out ka, para masigurong ikaw nga iyon.',
  'Tapat checks that you are at your office when you clock in or out.':
    'Chine-check ng Tapat kung nasa opisina ka tuwing nagka-clock in o out ka.',
  'Tapat attaches the photo that you choose.': 'Ia-attach ng Tapat ang litratong pipiliin mo.',

  // Time records
  'No clock-in {{when}}': 'Walang clock-in {{when}}',
  'No clock-out {{when}}': 'Walang clock-out {{when}}',
  'File it to be paid.': 'I-file ito para mabayaran.',
  '{{duration}} before your shift {{when}}': '{{duration}} bago ang shift mo {{when}}',
  '{{duration}} past your shift {{when}}': '{{duration}} lampas sa shift mo {{when}}',
  '{{fileOvertime}} to be paid.': '{{fileOvertime}} para mabayaran.',
  'Dismiss: {{title}}': 'Alisin: {{title}}',
  'Download PDF': 'I-download ang PDF',
  Attendance: 'Attendance',
  'Time records': 'Mga time record',
  'Your days will show here once a punch is accepted.': 'Lalabas dito ang mga araw mo kapag may tinanggap nang punch.',
  'Clock in from Home, and your days will show here.': 'Mag-clock in sa Home, at lalabas dito ang mga araw mo.',
  'Show by': 'Ipakita kada',
  'Rejected punches': 'Mga na-reject na punch',
  Regular: 'Regular',
  Late: 'Late',
  'Paid overtime': 'Bayad na overtime',
  'Previous cutoff': 'Nakaraang cutoff',
  'Next cutoff': 'Susunod na cutoff',
  'Previous month': 'Nakaraang buwan',
  'Next month': 'Susunod na buwan',
  'Previous week': 'Nakaraang linggo',
  'Next week': 'Susunod na linggo',
  today: 'ngayong araw',
  yesterday: 'kahapon',
  'on {{weekday}}': 'noong {{weekday}}',
  'Hours owed': 'Oras ng pasok',
  'Late or undertime': 'Late o undertime',
  'Clocked out': 'Naka-clock out',
  Suspended: 'Walang pasok',
  Present: 'Present',
  'Not approved': 'Hindi approved',
  'No punches': 'Walang punch',
  'Changed since posting. It was paid as: {{figures}}': 'Nabago mula nang ma-post. Ganito ito binayaran: {{figures}}',
  Undertime: 'Undertime',
  'Clocked out during the shift': 'Naka-clock out habang shift',
  'Overtime clocked': 'Overtime ayon sa punch',
  'Approved overtime': 'Approved overtime',
  'Night differential': 'Night differential',
  'On a day off only clocked time counts, so there is no lateness or undertime.':
    'Kapag day off, oras lang na naka-clock in ang binibilang, kaya walang late o undertime.',
  'Time lost to a suspension is not absence, lateness or undertime.':
    'Hindi absent, late o undertime ang oras na suspended ang pasok.',
  'Time clocked out counts as the break, and any more of it is not paid.':
    'Break ang turing sa oras na naka-clock out ka, at walang bayad ang sobra rito.',
  'No set hours on this day': 'Walang takdang oras sa araw na ito',
  'Needs correcting': 'Kailangang itama',
  Absent: 'Absent',
  'Absent, reviewed': 'Absent, na-review na',
  Leave: 'Leave',
  Holiday: 'Holiday',
  'Late {{duration}}': 'Late {{duration}}',
  'Undertime {{duration}}': 'Undertime {{duration}}',
  'Paid OT {{duration}}': 'Bayad na OT {{duration}}',
  'Unapproved OT {{duration}}': 'Hindi approved na OT {{duration}}',
  'Rejected OT {{duration}}': 'Na-reject na OT {{duration}}',
  'Approved OT {{duration}}': 'Approved OT {{duration}}',
  'Night {{duration}}': 'Night {{duration}}',
  'Paid ahead': 'Nauna nang binayaran',
  'There are none for this day.': 'Wala sa araw na ito.',
  'Clock-in: {{when}}': 'Clock-in: {{when}}',
  'Clock-out: {{when}}': 'Clock-out: {{when}}',
  'Nothing on these dates': 'Walang laman ang mga petsang ito',
  'They have no workday and no punch.': 'Walang pasok at walang punch sa mga ito.',
  'No shift is set': 'Walang naka-set na shift',
  'These punches are kept, and count once HR sets a shift.':
    'Naka-save ang mga punch na ito, at mabibilang kapag nag-set na ng shift ang HR.',
  'Only the time with both an in and an out is paid.': 'Oras lang na may in at out ang may bayad.',
  'The day pays nothing until it is corrected.': 'Walang bayad ang araw hangga’t hindi naitatama.',
  'It was a workday, and it has no punch.': 'May pasok sa araw na ito, pero walang punch.',
  'The work from {{start}} to {{end}} counts on {{date}}. If it was this day’s shift, HR can roster that shift.':
    'Sa {{date}} nabilang ang trabaho mula {{start}} hanggang {{end}}. Kung shift iyon ng araw na ito, puwedeng ilagay ng HR sa schedule.',
  'The clock-out at {{time}} came too long after the shift to count.':
    'Hindi nabilang ang clock-out na {{time}} dahil masyado nang malayo sa shift.',
  'in at {{time}}': 'in nang {{time}}',
  'out at {{time}}': 'out nang {{time}}',
  'Kept, but too far from the shift to count: {{punches}}.':
    'Naka-save, pero hindi nabilang dahil masyadong malayo sa shift: {{punches}}.',
  'Punches after the last day, {{date}}, are kept but not paid.':
    'Naka-save pero walang bayad ang mga punch pagkatapos ng huling araw, {{date}}.',
  'Punches before the hire date, {{date}}, are kept but not paid.':
    'Naka-save pero walang bayad ang mga punch bago ang unang araw, {{date}}.',
  'The leave pays the day, so the punches add nothing.':
    'Bayad na ng leave ang araw, kaya walang dagdag ang mga punch.',
  'Time worked on unpaid leave is paid.': 'May bayad ang oras na ipinasok habang naka-leave nang walang bayad.',
  'Two ins or two outs follow each other. The time between them counts as worked.':
    'May magkasunod na dalawang in o dalawang out. Nabilang na trabaho ang oras sa pagitan.',
  'Clocked out for {{duration}} during the shift. The day is paid from first in to last out unless HR docks it.':
    '{{duration}} kang naka-clock out habang shift. Bayad ang araw mula unang in hanggang huling out, maliban kung ikaltas ng HR.',
  'Most of the work lies outside the shift, so only {{duration}} of it is regular time.':
    'Nasa labas ng shift ang karamihan ng trabaho, kaya {{duration}} lang ang regular na oras.',
  '{{name}} is moved from {{from}} to {{to}} for this group.':
    'Para sa grupong ito, inilipat ang {{name}} mula {{from}} sa {{to}}.',
  'Its holiday pay moves with it.': 'Kasamang lumipat ang holiday pay.',
  'That is not a workday on this schedule, so the holiday stays on {{date}}.':
    'Walang pasok doon sa schedule na ito, kaya sa {{date}} pa rin ang holiday.',
  '{{label}} a day earlier': '{{label}}: agahan nang isang araw',
  '{{label}} a day later': '{{label}}: iusog sa kasunod na araw',
  None: 'Wala',
  'Changed since posting': 'Nabago mula nang ma-post',
  'The posted payslip stays as it is. A correction made since then is adjusted on the payslip that follows it.':
    'Hindi na babaguhin ang na-post na payslip. Sa kasunod na payslip ia-adjust ang mga itinama.',
  'Paid under earlier rules': 'Binayaran ayon sa dating patakaran',
  'Nothing was corrected, and no payslip adjusts this. Tapat would now count such a day differently.':
    'Walang itinama, at walang payslip na mag-a-adjust nito. Iba na ngayon ang bilang ng Tapat sa ganitong araw.',
  'This day was paid ahead, as scheduled. The next payslip settles any difference, such as an absence or overtime.':
    'Nauna nang binayaran ang araw na ito ayon sa schedule. Sa susunod na payslip aayusin kung may absent, overtime o iba pang pagbabago.',
  'This day is locked, because its payroll is posted. A correction is paid on the next payslip.':
    'Naka-lock na ang araw na ito dahil na-post na ang payroll. Sa susunod na payslip babayaran ang itatama.',
  'As paid and now': 'Ang binayaran at ang ngayon',
  Figure: 'Detalye',
  'As paid': 'Binayaran',
  Now: 'Ngayon',
  'Tapat counted time by earlier rules when this was posted. A difference that comes only from the new rules is paid only if HR adds an adjustment.':
    'Iba pa ang pagbilang ng Tapat sa oras nang ma-post ito. Kung dahil lang sa bagong patakaran ang diperensya, mababayaran lang ito kapag nagdagdag ng adjustment ang HR.',
  'Read as a clock-in from the shift': 'Itinuring na clock-in ayon sa shift',
  'Read as a clock-out from the shift': 'Itinuring na clock-out ayon sa shift',
  'Fits no shift': 'Walang katugmang shift',
  'File overtime': 'Mag-file ng overtime',
  'File overtime from {{time}}': 'Mag-file ng overtime mula {{time}}',
  'File overtime until {{time}}': 'Mag-file ng overtime hanggang {{time}}',
  'On time': 'On time',
  'Not in': 'Wala pa',
  'On leave': 'Naka-leave',
  'Due later': 'Mamaya pa ang pasok',
  'Day off': 'Day off',
  'Work suspended': 'Suspended ang pasok',
  'No clock-in': 'Walang clock-in',
  'Not clocked out': 'Hindi pa naka-clock out',
  'Regular holiday': 'Regular holiday',
  'Special non-working day': 'Special non-working day',
  'Special working day': 'Special working day',
  'No clock-out': 'Walang clock-out',
  'No clock-out after the last clock-in': 'Walang clock-out pagkatapos ng huling clock-in',
  'Punched while on leave': 'Nag-punch habang naka-leave',
  'A punch fits no shift': 'May punch na walang katugmang shift',
  'A punch is missing between two others': 'May kulang na punch sa pagitan ng dalawa',
  'Long gap': 'Matagal na naka-out',
  'Worked other hours': 'Pumasok sa ibang oras',
  'Punched while not employed': 'Nag-punch habang hindi empleyado',
  'Punched on a day paid from totals': 'Nag-punch sa araw na binabayaran ayon sa total',
  'From totals': 'Mula sa total',
  'Time kept elsewhere': 'Sa ibang talaan ang oras',
  'The totals pay the day, so the punches add nothing. HR can clear the totals to count them.':
    'Bayad na ang araw ayon sa total, kaya walang dagdag ang mga punch. Puwedeng alisin ng HR ang total para mabilang ang mga ito.',
  'Time for {{dates}} comes from totals that HR entered ({{source}}), and not from punches.':
    'Galing sa total na inilagay ng HR ({{source}}) ang oras para sa {{dates}}, hindi sa mga punch.',
  'Time for {{dates}} comes from totals that HR entered, and not from punches.':
    'Galing sa total na inilagay ng HR ang oras para sa {{dates}}, hindi sa mga punch.',
  Cutoff: 'Cutoff',
  Month: 'Buwan',
  'Approved missed punch': 'Approved na missed punch',
  'Exempt from punching': 'Exempt sa pag-punch',
  'Two shifts meet': 'Magkadugtong na shift',
  '{{exception}}, docked': '{{exception}}, ikinaltas',
  '{{exception}}, excused': '{{exception}}, excused',
  '{{exception}}, accepted': '{{exception}}, tinanggap',
  '{{exception}}, reviewed': '{{exception}}, na-review na',
  unpaid: 'walang bayad',
  '{{duration}} paid': '{{duration}} may bayad',
  '{{duration}} unpaid': '{{duration}} walang bayad',
  'Suspended: {{reason}}, {{pay}}': 'Walang pasok: {{reason}}, {{pay}}',
  '{{duration}} of the regular time is past 8 hours, so it is paid as overtime with no request.':
    'Lampas sa 8 oras ang {{duration}} ng regular na oras, kaya overtime ang bayad dito kahit walang request.',
  'Overtime pay starts after 8 hours, so {{duration}} of the approved time is paid at the regular rate.':
    'Pagkatapos ng 8 oras nagsisimula ang overtime pay, kaya regular rate ang bayad sa {{duration}} ng approved na oras.',
  '{{name}}, half day': '{{name}}, half day',
  Shift: 'Shift',
  '{{duration}}, starting {{hours}}': '{{duration}}, simula {{hours}}',

  // Requests and approvals
  'Waiting for you': 'Naghihintay sa iyo',
  Approvals: 'Mga approval',
  'My team': 'Team ko',
  'Stand-in': 'Kapalit',
  'While you are away': 'Habang wala ka',
  'A stand-in approves in your place, and you still can too.':
    'Ang kapalit ang mag-a-approve para sa iyo, pero puwede ka pa ring mag-approve.',
  'Approved at Tier 1: “{{remark}}”': 'Approved sa Tier 1: “{{remark}}”',
  'Approved at Tier 1.': 'Approved sa Tier 1.',
  Photo: 'Litrato',
  Details: 'Detalye',
  'This is your own, and nobody else can decide it. Open it and reassign it.':
    'Sa iyo ang request na ito, at walang ibang makakapagdesisyon. Buksan ito at ipasa sa ibang approver.',
  'No requests': 'Walang request',
  'Nothing waits for your decision. You’ll get a message when something does.':
    'Walang naghihintay ng desisyon mo. May darating sa iyong message kapag mayroon na.',
  'One payslip repays all of it.': 'Ikakaltas ito nang buo sa isang payslip.',
  '{{count}} payslips repay {{amount}} each.': '{{amount}} ang hulog kada payslip, sa loob ng {{count, na}} payslip.',
  '{{count}} payslips repay {{amount}} each, except that the last repays {{last}}.':
    '{{amount}} ang hulog kada payslip, sa loob ng {{count, na}} payslip, pero {{last}} ang huli.',
  'The money was handed over on {{date}}.': 'Naibigay ang pera noong {{date}}.',
  'A payslip has paid it back.': 'Naibalik na ito sa isang payslip.',
  'The coming payslip pays it back.': 'Ibabalik ito sa darating na payslip.',
  'Payroll has yet to hand the cash over. Nothing is deducted until then.':
    'Hindi pa naibibigay ng payroll ang pera. Wala munang ikakaltas.',
  'Payroll has yet to release the money.': 'Hindi pa nire-release ng payroll ang pera.',
  Repayment: 'Hulog',
  'Receipt number': 'Number ng resibo',
  'No receipt is attached.': 'Walang naka-attach na resibo.',
  'How it is repaid': 'Paano ito huhulugan',
  'Final pay': 'Final pay',
  'Payday on {{date}}': 'Sahod sa {{date}}',
  'Nothing is deducted until payroll has handed the cash over. If that is after today, these paydays may move later.':
    'Walang ikakaltas hangga’t hindi naibibigay ng payroll ang pera. Kung hindi iyon ngayong araw, puwedeng mausog ang mga petsang ito.',
  'Once it is approved and released, it can be paid back on {{date}}.':
    'Kapag approved at na-release na, puwede itong maibalik sa {{date}}.',
  'Once it is approved, payroll hands the money over.': 'Kapag approved na, ibibigay ng payroll ang pera.',
  'No tax or contribution comes off it.': 'Wala itong kaltas na tax o contribution.',
  Amount: 'Halaga',
  'Advances can come to {{amount}} at most.': 'Hanggang {{amount}} lang ang kabuuan ng mga cash advance.',
  'How many payslips repay it?': 'Sa ilang payslip huhulugan?',
  '{{count}} payslip': '{{count, na}} payslip',
  '{{count}} payslips': '{{count, na}} payslip',
  'A cash advance (vale) has no interest.': 'Walang interes ang cash advance (vale).',
  'Day of the expense': 'Petsa ng gastos',
  Receipt: 'Resibo',
  'Only its approvers, HR and payroll can see it.': 'Mga approver, HR at payroll lang ang makakakita nito.',
  'Receipt number (optional)': 'Number ng resibo (optional)',
  'There is no receipt': 'Walang resibo',
  'A jeepney fare has none, for example.': 'Halimbawa, pamasahe sa jeep.',
  'Is this another expense?': 'Ibang gastos ba ito?',
  'If you file it, its approvers are told so.': 'Kapag nag-file ka, ipapaalam ito sa mga approver.',
  'Yes, file it': 'Oo, i-file',
  Employee: 'Empleyado',
  Reason: 'Dahilan',
  'What was it for?': 'Para saan ito?',
  'Only its approvers, HR and payroll can see this request.':
    'Mga approver, HR at payroll lang ang makakakita ng request na ito.',
  'The payslip shows these words.': 'Lalabas ito sa payslip.',
  'Once approved': 'Kapag approved na',
  'No change in hours yet': 'Wala pang pagbabago sa oras',
  'Its payroll is posted, so any difference goes on the next payslip.':
    'Na-post na ang payroll nito, kaya sa susunod na payslip mapupunta ang diperensya.',
  'Days after {{date}} are not shown.': 'Hindi na ipinapakita ang mga araw pagkatapos ng {{date}}.',
  '{{duration}} regular': '{{duration}} regular',
  '{{duration}} on a rest day': '{{duration}} sa rest day',
  '{{duration}} late': '{{duration}} late',
  '{{duration}} undertime': '{{duration}} undertime',
  '{{duration}} overtime paid': '{{duration}} overtime na may bayad',
  '{{duration}} unapproved overtime': '{{duration}} overtime na hindi approved',
  '{{duration}} approved, paid if clocked': '{{duration}} approved, may bayad kung may punch',
  'In {{time}}': 'In {{time}}',
  'Out {{time}}': 'Out {{time}}',
  'Clocked in': 'Naka-clock in',
  'No hours yet': 'Wala pang oras',
  'Approve this request?': 'I-approve ang request na ito?',
  'Approve request': 'I-approve ang request',
  'Request approved': 'Na-approve ang request',
  'Approve these {{count}} requests?': 'I-approve ang {{count, na}} request na ito?',
  'Approve {{count}} requests': 'I-approve ang {{count, na}} request',
  '{{count}} requests approved': 'Na-approve ang {{count, na}} request',
  '{{decided}} of {{count}} approved.': '{{decided}} sa {{count}} ang na-approve.',
  'Reject this request?': 'I-reject ang request na ito?',
  'Reject request': 'I-reject ang request',
  'Request rejected': 'Na-reject ang request',
  'Reject these {{count}} requests?': 'I-reject ang {{count, na}} request na ito?',
  'Reject {{count}} requests': 'I-reject ang {{count, na}} request',
  '{{count}} requests rejected': 'Na-reject ang {{count, na}} request',
  '{{decided}} of {{count}} rejected.': '{{decided}} sa {{count}} ang na-reject.',
  'Cancel this request?': 'I-cancel ang request na ito?',
  'Cancel request': 'I-cancel ang request',
  'Request cancelled': 'Na-cancel ang request',
  'Cancel these {{count}} requests?': 'I-cancel ang {{count, na}} request na ito?',
  'Cancel {{count}} requests': 'I-cancel ang {{count, na}} request',
  '{{count}} requests cancelled': 'Na-cancel ang {{count, na}} request',
  '{{decided}} of {{count}} cancelled.': '{{decided}} sa {{count}} ang na-cancel.',
  Reject: 'I-reject',
  Approve: 'I-approve',
  'Reject selected': 'I-reject ang napili',
  'Approve selected': 'I-approve ang napili',
  'Advances and reimbursements': 'Mga cash advance at reimbursement',
  'Remark (optional)': 'Komento (optional)',
  Remark: 'Komento',
  'The employee reads this.': 'Mababasa ito ng empleyado.',
  'Each of them reads this.': 'Mababasa ito ng bawat isa sa kanila.',
  'Whole day': 'Buong araw',
  'First day': 'Unang araw',
  'Last day (optional)': 'Huling araw (optional)',
  'Leave type': 'Klase ng leave',
  'Part of the day': 'Buong araw o half day',
  'There are no leave types yet. HR adds them in the admin area.':
    'Wala pang klase ng leave. Ang HR ang nagdadagdag nito sa admin area.',
  'Stand-in named': 'May kapalit na',
  'Name a stand-in': 'Pumili ng kapalit',
  'They get waiting and new requests on these days. Their own go to HR.':
    'Sa kanya mapupunta ang mga naghihintay at bagong request sa mga araw na ito. Sa HR mapupunta ang sarili niyang request.',
  'Last day': 'Huling araw',
  'Remove {{standInName}} as stand-in?': 'Aalisin si {{standInName}} bilang kapalit?',
  'What they have decided stays decided.': 'Hindi mababago ang mga nadesisyunan na niya.',
  'Stand-in removed': 'Inalis na ang kapalit',
  'In place of {{employeeName}}': 'Kapalit ni {{employeeName}}',
  'Stand-ins': 'Mga kapalit',
  'Name one before a leave or a trip, so that no request has to wait.':
    'Pumili ng kapalit bago mag-leave o bumiyahe, para walang request na maghihintay.',
  All: 'Lahat',
  Status: 'Status',
  'Photo (optional)': 'Litrato (optional)',
  'Such as a medical certificate. Only its approvers and HR can see it.':
    'Halimbawa, medical certificate. Mga approver at HR lang ang makakakita nito.',
  'Only its approvers and HR can see it.': 'Mga approver at HR lang ang makakakita nito.',
  '{{count}} request waits for you': '{{count, na}} request ang naghihintay sa iyo',
  '{{count}} requests wait for you': '{{count, na}} request ang naghihintay sa iyo',
  'Approve or reject': 'I-approve o i-reject',
  'First half': 'Unang half',
  'Second half': 'Pangalawang half',
  Pending: 'Naghihintay',
  Approved: 'Approved',
  Cancelled: 'Na-cancel',
  'Waiting for payroll': 'Naghihintay sa payroll',
  'On the next payslip': 'Sa susunod na payslip',
  'Paid with a payslip': 'Nabayaran sa payslip',
  'Handed over': 'Naibigay na',
  'This looks like an expense that was already claimed.': 'Mukhang na-claim na ang gastos na ito.',
  'This looks like a receipt that a colleague has already claimed.':
    'Mukhang na-claim na ng isang katrabaho ang resibong ito.',

  // The kiosk
  'The camera is starting…': 'Bumubukas ang camera…',
  'Clock in or out': 'Mag-clock in o out',
  'I use a PIN': 'PIN ang gamit ko',
  'Enter {{digits}} digits.': 'Maglagay ng {{digits, na}} digit.',
  'Choose an exit PIN': 'Pumili ng exit PIN',
  'You will need it to leave the kiosk, so your crew can’t open your account.':
    'Kakailanganin mo ito para makalabas sa kiosk, para hindi mabuksan ng crew mo ang account mo.',
  'Exit PIN of {{digits}} digits': 'Exit PIN na may {{digits, na}} digit',
  'Open the kiosk': 'Buksan ang kiosk',
  'Sign out of this phone?': 'Mag-sign out sa phone na ito?',
  'Its owner will need a new sign-in code. The crew’s punches are still sent.':
    'Kakailanganin ng may-ari ng bagong sign-in code. Mase-send pa rin ang mga punch ng crew.',
  'Leave the kiosk': 'Lumabas sa kiosk',
  'The last PIN was wrong. Try again.': 'Mali ang huling PIN. Subukan ulit.',
  'Enter the exit PIN that this phone’s owner chose.': 'Ilagay ang exit PIN na pinili ng may-ari ng phone.',
  'Too many wrong PINs were tried. The only way out now is to sign out.':
    'Masyado nang maraming maling PIN. Mag-sign out na lang para makalabas.',
  'Sign out and leave': 'Mag-sign out at lumabas',
  Letters: 'Letra',
  Delete: 'Burahin',
  'Employee number': 'Employee number',
  Next: 'Susunod',
  '{{filled}} of {{digits}} digits are typed.': '{{filled}} sa {{digits, na}} digit ang na-type na.',
  'Pair this device': 'I-pair ang device na ito',
  'Many people can clock in at one kiosk. HR makes its code on the office’s page.':
    'Maraming puwedeng mag-clock in sa iisang kiosk. Ginagawa ng HR ang code nito sa page ng opisina.',
  'Pairing code': 'Pairing code',
  Pair: 'I-pair',
  'A kiosk that stays in one place signs everyone out. It shows nothing else until HR revokes it from another device.':
    'Kapag nakapirmi sa isang lugar ang kiosk, masa-sign out ang lahat dito. Kiosk lang ang lalabas hanggang i-revoke ito ng HR mula sa ibang device.',
  'Delete the punches that were not sent?': 'Buburahin ang mga punch na hindi na-send?',
  'They will not be paid unless HR enters them.': 'Hindi mababayaran ang mga ito kung hindi ilalagay ng HR.',
  'Delete them': 'Burahin na',
  'This kiosk is closed': 'Sarado na ang kiosk na ito',
  'HR has revoked it. Ask them where to clock in.':
    'Ni-revoke na ito ng HR. Itanong sa kanila kung saan magka-clock in.',
  'Pair it again': 'I-pair ulit',
  'Stop using it as a kiosk': 'Huwag nang gawing kiosk',
  'Punches that have not counted': 'Mga punch na hindi pa nabibilang',
  'The clock-in was made on {{when}}.': 'Nag-clock in noong {{when}}.',
  'The clock-out was made on {{when}}.': 'Nag-clock out noong {{when}}.',
  'It has not been sent yet.': 'Hindi pa ito na-send.',
  'It was sent to HR.': 'Na-send na ito sa HR.',
  'Turn halfway, and take the photo.': 'Lumingon nang kalahati, saka kunan ng litrato.',
  'You can still clock in and out with your number.': 'Puwede ka pa ring mag-clock in at out gamit ang number mo.',
  '{{count}} punch is saved here.': '{{count, na}} punch ang naka-save dito.',
  '{{count}} punches are saved here.': '{{count, na}} punch ang naka-save dito.',
  'Get the kiosk online by {{when}}.': 'I-online ang kiosk bago mag-{{when}}.',
  'Get the kiosk online, so that HR can accept what is late.':
    'I-online ang kiosk, para matanggap ng HR ang mga nahuli.',
  'The kiosk is offline': 'Offline ang kiosk',
  'It is sending {{count}} punches.': 'Sine-send nito ang {{count, na}} punch.',
  'Punches are checked at once.': 'Nache-check agad ang mga punch.',
  'The kiosk is online': 'Online ang kiosk',
  'This device has lost the time': 'Mali ang oras ng device na ito',
  'Until it is online, punches need HR. Note down when you came and left.':
    'Hangga’t hindi ito online, dadaan sa HR ang mga punch. Isulat kung anong oras ka pumasok at umuwi.',
  '{{count}} punch did not count': '{{count, na}} punch ang hindi nabilang',
  '{{count}} punches did not count': '{{count, na}} punch ang hindi nabilang',
  'See whether one is yours.': 'Tingnan kung may sa iyo.',
  'Punches that did not count': 'Mga punch na hindi nabilang',
  'What is your number?': 'Ano ang employee number mo?',
  'What is your PIN?': 'Ano ang PIN mo?',
  'Is this you?': 'Ikaw ba ito?',
  'Are you coming or going?': 'Papasok ka ba o pauwi?',
  'That did not count': 'Hindi iyon nabilang',
  'HR has your punch': 'Nasa HR na ang punch mo',
  'There is news for you': 'May balita para sa iyo',
  'The kiosk isn’t sure who you are. Give your employee number.':
    'Hindi sigurado ang kiosk kung sino ka. Ilagay ang employee number mo.',
  'The kiosk is offline. Give your employee number, and your photo is checked later.':
    'Offline ang kiosk. Ilagay ang employee number mo, at mamaya iche-check ang litrato mo.',
  'Give your own employee number.': 'Ilagay ang sarili mong employee number.',
  'Give your employee number, and then your PIN.': 'Ilagay ang employee number mo, saka ang PIN mo.',
  'HR needs your employee number to know whose punch this is.':
    'Kailangan ng HR ang employee number mo para malaman kung kanino ang punch.',
  'That is not me': 'Hindi ako iyan',
  'That is not my number': 'Hindi iyan ang number ko',
  'The punch counts only if HR accepts it. It keeps its time.':
    'Mabibilang lang ang punch kapag tinanggap ng HR. Ang oras nito pa rin ang masusunod.',
  'I have read this': 'Nabasa ko na',
  'You clocked in at {{time}}.': 'Nag-clock in ka nang {{time}}.',
  'You clocked out at {{time}}.': 'Nag-clock out ka nang {{time}}.',
  'Your break ended at {{time}}.': 'Natapos ang break mo nang {{time}}.',
  'Your break began at {{time}}.': 'Nagsimula ang break mo nang {{time}}.',
  'Your clock-in at {{time}} is saved, and will be checked later.':
    'Naka-save na ang clock-in mo na {{time}}, at mamaya ito iche-check.',
  'Your clock-out at {{time}} is saved, and will be checked later.':
    'Naka-save na ang clock-out mo na {{time}}, at mamaya ito iche-check.',
  'You already clocked in at {{time}}.': 'Nakapag-clock in ka na nang {{time}}.',
  'You already clocked out at {{time}}.': 'Nakapag-clock out ka na nang {{time}}.',
  'Number {{employeeNo}}': 'Number {{employeeNo}}',
  'The punch was not counted.': 'Hindi nabilang ang punch.',
  'Try again, or tell HR.': 'Subukan ulit, o sabihan ang HR.',
  'This kiosk could not save the punch. Tell HR that its storage is full.':
    'Hindi ma-save ng kiosk ang punch. Sabihin sa HR na puno na ang storage nito.',
  'HR can still accept the punch.': 'Puwede pa ring tanggapin ng HR ang punch.',
  'This kiosk is outside the site’s zone.': 'Nasa labas ng zone ng site ang kiosk na ito.',
  'Take it to the site, and try again.': 'Dalhin ito sa site, at subukan ulit.',
  'The GPS signal is too weak.': 'Masyadong mahina ang GPS signal.',
  'Try again outdoors or near a window.': 'Subukan ulit sa labas o malapit sa bintana.',
  'This site takes no punches from a browser.': 'Hindi puwedeng mag-punch sa browser sa site na ito.',
  'Ask HR to pair the Tapat phone app.': 'Ipa-pair sa HR ang Tapat phone app.',
  'Another app is setting this device’s location.': 'May ibang app na nagse-set ng location ng device na ito.',
  'Turn it off under Developer options, and try again.': 'I-off iyon sa Developer options, at subukan ulit.',
  'The photo is too dark.': 'Masyadong madilim ang litrato.',
  'Turn on a lamp or the screen light, and try again.': 'Magbukas ng ilaw o ng ilaw ng screen, at subukan ulit.',
  'The photo is blurred.': 'Malabo ang litrato.',
  'Stand still, and try again. The lens may need a wipe.':
    'Huwag gumalaw, at subukan ulit. Baka kailangang punasan ang lens.',
  'The face is too far away.': 'Masyadong malayo ang mukha.',
  'Come closer, until your face fills the oval.': 'Lumapit hanggang mapuno ng mukha mo ang bilog.',
  'The photo looks like a print or a screen.': 'Mukhang naka-print o nasa screen ang litrato.',
  'Stand in front of the camera yourself, in even light.': 'Ikaw mismo ang humarap sa camera, sa pantay na ilaw.',
  'The photo is the same as an earlier one.': 'Pareho ito ng naunang litrato.',
  'Move a little, and try again.': 'Gumalaw nang kaunti, at subukan ulit.',
  'A head turn was needed.': 'Kailangan sanang lumingon.',
  'Try again, and turn your head when you are asked.': 'Subukan ulit, at lumingon kapag sinabihan ka.',
  'The head turn was not seen.': 'Hindi nakita ang paglingon.',
  'Turn your head halfway to the shoulder that the screen names.':
    'Lumingon nang kalahati sa side na sinasabi ng screen.',
  'No face is in the photo.': 'Walang mukha sa litrato.',
  'Stand with your whole face inside the oval.': 'Ipasok ang buong mukha mo sa bilog.',
  'More than one face is in the photo.': 'Higit sa isa ang mukha sa litrato.',
  'Ask the person behind you to step aside, and try again.': 'Patabihin muna ang nasa likod mo, at subukan ulit.',
  'The number and the face don’t match.': 'Hindi tugma ang number at ang mukha.',
  'Take off any mask or cap, check your number, and try again.':
    'Tanggalin ang mask o cap, i-check ang number mo, at subukan ulit.',
  'The kiosk’s clock was changed.': 'Nabago ang oras ng kiosk.',
  'The kiosk was offline for more than 24 hours.': 'Lampas 24 na oras na offline ang kiosk.',
  'Light from behind hides the face.': 'Hindi makita ang mukha dahil sa ilaw sa likod.',
  'Come closer, or turn on the screen light.': 'Lumapit, o buksan ang ilaw ng screen.',
  'The kiosk isn’t sure who you are.': 'Hindi sigurado ang kiosk kung sino ka.',
  'Give your employee number.': 'Ilagay ang employee number mo.',
  'The number and the PIN don’t match.': 'Hindi tugma ang number at ang PIN.',
  'Check both, and try again.': 'I-check ang dalawa, at subukan ulit.',
  'Too many wrong PINs were tried.': 'Masyado nang maraming maling PIN.',
  'Try again later, or ask HR for a new PIN.': 'Subukan ulit mamaya, o humingi ng bagong PIN sa HR.',
  'The right PIN was not given.': 'Hindi nailagay ang tamang PIN.',
  'No employee has the number that was typed.': 'Walang empleyadong may ganoong number.',
  'The number that was typed does not go with the face.': 'Hindi tugma sa mukha ang na-type na number.',
  'HR had revoked the kiosk.': 'Na-revoke na ng HR ang kiosk noon.',
  'The kiosk could not send it.': 'Hindi ito na-send ng kiosk.',
  'Ask HR to enter this punch.': 'Ipalagay sa HR ang punch na ito.',

  // The privacy notice
  Privacy: 'Privacy',
  'Download or delete my data': 'I-download o ipabura ang data ko',
  'Tapat privacy notice': 'Privacy notice ng Tapat',
  'Open Tapat': 'Buksan ang Tapat',
  'photos, face data, locations, devices and contact details':
    'mga litrato, face data, location, device at contact details',
  'The law makes the company keep time and payroll records for 3 years from the last entry, and tax records for 5 years from their filing deadline. These stay, with the name, birth date, government numbers and pay account on them.':
    'Utos ng batas na itago ng kumpanya ang mga time at payroll record nang 3 taon mula sa huling entry, at ang mga tax record nang 5 taon mula sa deadline ng pag-file. Mananatili ang mga ito, kasama ang pangalan, birthday, government numbers at account ng sahod na nakalagay roon.',
  'Bring any question to HR at {{address}}, or call {{phone}}.':
    'Kung may tanong ka, pumunta sa HR sa {{address}}, o tumawag sa {{phone}}.',
  'Bring any question to HR at {{address}}.': 'Kung may tanong ka, pumunta sa HR sa {{address}}.',
  'Bring any question to HR, or call {{phone}}.': 'Kung may tanong ka, lumapit sa HR, o tumawag sa {{phone}}.',
  'Bring any question to HR.': 'Kung may tanong ka, lumapit sa HR.',
  '{{count}} day': '{{count, na}} araw',
  '{{count}} days': '{{count, na}} araw',
  'Who holds your data': 'Sino ang may hawak ng data mo',
  '{{company}} keeps it on its own server, to record your time, pay you and report to the government.':
    '{{company}} ang nagtatago nito sa sarili nitong server, para i-record ang oras mo, pasahurin ka at mag-report sa gobyerno.',
  'Your employer': 'Ang employer mo',
  'What is collected': 'Ano ang kinokolekta',
  'Your personal, employment and pay details, your requests, and the devices that you sign in on.':
    'Ang mga detalye tungkol sa iyo, sa trabaho mo at sa sahod mo, ang mga request mo, at ang mga device kung saan ka nagsa-sign in.',
  'A selfie and your location at each punch. Your location is sent at no other time, unless you send it as your home.':
    'Selfie at location mo sa bawat punch. Hindi sine-send ang location mo sa ibang oras, maliban kung i-send mo ito bilang bahay mo.',
  'Where your home is, if HR lets you clock in there.':
    'Kung nasaan ang bahay mo, kung pinayagan ka ng HR na mag-clock in doon.',
  'Reference photos, with your consent, and face data worked out from them and from your last three clear selfies.':
    'Mga reference photo, kung pumayag ka, at face data na kinuha sa mga ito at sa huling tatlo mong malinaw na selfie.',
  'At a kiosk, your selfie is compared with everyone at that office, to find your name. One that leads to no punch is erased within 20 minutes.':
    'Sa kiosk, ikinukumpara ang selfie mo sa lahat ng nasa opisinang iyon para mahanap ang pangalan mo. Kapag hindi natuloy sa punch, binubura ito sa loob ng 20 minuto.',
  'A browser keeps one cookie, with a random number by which it is known as your device.':
    'May isang cookie sa browser, na may random na number para makilala ito bilang device mo.',
  'Automatic checks': 'Mga automatic na check',
  'A punch is rejected if it is outside the places that HR allows you, or if its selfie doesn’t match your reference photos. You can ask HR to review it, or to enter your time without a selfie.':
    'Nire-reject ang punch kapag nasa labas ng mga lugar na pinayagan ng HR, o kapag hindi tugma ang selfie sa mga reference photo mo. Puwede mo itong ipa-review sa HR, o ipalagay ang oras mo nang walang selfie.',
  'Who sees it': 'Sino ang nakakakita',
  'HR administrators see all of it. Your approvers see your requests, attendance and leave balance, and never your pay or government numbers.':
    'Nakikita ng mga HR administrator ang lahat. Nakikita ng mga approver mo ang mga request, attendance at natitirang leave mo, pero hindi kailanman ang sahod o government numbers mo.',
  'The BIR, SSS, PhilHealth, Pag-IBIG and the company’s bank get what payroll needs.':
    'Ibinibigay sa BIR, SSS, PhilHealth, Pag-IBIG at sa bangko ng kumpanya ang kailangan para sa payroll.',
  'The phone app may send Google a report when it crashes, with the phone’s model and nothing that names you. Nothing is sold, or used for advertising.':
    'Kapag nag-crash ang phone app, puwede itong mag-send ng report sa Google, kasama ang model ng phone pero walang anumang tutukoy sa iyo. Walang ibinebenta o ginagamit sa ads.',
  'How long it is kept': 'Gaano ito katagal itinatago',
  'A punch’s selfie, its face data and its location are erased after {{days}}. A fingerprint of the selfie stays, so that it can’t be used again. Your reference photos stay until HR removes them or erases your data.':
    'Binubura ang selfie, face data at location ng punch pagkalipas ng {{days}}. May naiiwang digital fingerprint ng selfie, para hindi na ito magamit ulit. Mananatili ang mga reference photo mo hanggang alisin ng HR o burahin nila ang data mo.',
  'Your home’s location is erased {{days}} after you stop working there.':
    'Binubura ang location ng bahay mo {{days}} matapos kang tumigil magtrabaho roon.',
  'Your rights': 'Mga karapatan mo',
  'Under the Data Privacy Act you can get a copy of your data, have it corrected, object to its use, and ask for your {{data}} to be erased. You can also complain to the National Privacy Commission.':
    'Sa ilalim ng Data Privacy Act, puwede kang humingi ng kopya ng data mo, ipatama ito, tumutol sa paggamit nito, at ipabura ang iyong {{data}}. Puwede ka ring magreklamo sa National Privacy Commission.',
  'For a copy or a deletion, open More and then My data in Tapat, or ask HR.':
    'Para humingi ng kopya o magpabura, buksan sa Tapat ang “Iba pa” at saka ang “Data ko”, o lumapit sa HR.',

  // More
  Announcement: 'Announcement',
  'From your company': 'Mula sa kumpanya mo',
  Announcements: 'Mga announcement',
  'No announcements': 'Walang announcement',
  'News from HR will show here.': 'Dito lalabas ang mga balita mula sa HR.',
  Profile: 'Profile',
  'Contact details': 'Contact details',
  'A new code is on its way': 'Parating na ang bagong code',
  'Confirm your new e-mail': 'I-confirm ang bago mong e-mail',
  Confirm: 'I-confirm',
  'We sent a code to {{email}}. Until you enter it, you sign in as before.':
    'Nag-send kami ng code sa {{email}}. Hangga’t hindi mo ito nailalagay, gaya pa rin ng dati ang pag-sign in mo.',
  'You sign in with it, so a new address gets a code first.':
    'Ito ang pang-sign in mo, kaya padadalhan muna ng code ang bagong address.',
  Address: 'Address',
  'Your PIN is saved': 'Na-save na ang PIN mo',
  'Kiosk PIN': 'Kiosk PIN',
  'At a kiosk, you give your employee number and this PIN. Tell it to nobody.':
    'Sa kiosk, ilalagay mo ang employee number mo at ang PIN na ito. Huwag itong sabihin kahit kanino.',
  'New PIN of {{digits}} digits': 'Bagong PIN na may {{digits, na}} digit',
  'Clock a crew': 'I-clock in ang crew',
  'Pair this phone with a code from HR.': 'I-pair ang phone na ito gamit ang code mula sa HR.',
  'Choose one to clock in at a kiosk.': 'Pumili ng PIN para makapag-clock in sa kiosk.',
  'Choose a new one.': 'Pumili ng bago.',
  'Request data deletion': 'Ipabura ang data',
  'If HR grants it, you are signed out and can’t clock in with Tapat until HR enrols you again. Download your data first if you want a copy.':
    'Kapag pumayag ang HR, masa-sign out ka at hindi makakapag-clock in sa Tapat hanggang i-enroll ka nila ulit. I-download muna ang data mo kung gusto mo ng kopya.',
  'Reason (optional)': 'Dahilan (optional)',
  'Request withdrawn': 'Binawi na ang request',
  'My data': 'Data ko',
  'Get a copy': 'Kumuha ng kopya',
  'One ZIP file with your details, punches, requests, payslips and photos.':
    'Isang ZIP file na may mga detalye, punch, request, payslip at litrato mo.',
  'Download my data': 'I-download ang data ko',
  'Have it deleted': 'Ipabura ito',
  'You can ask HR to erase your {{data}}.': 'Puwede mong ipabura sa HR ang iyong {{data}}.',
  'HR declined your request': 'Hindi pumayag ang HR sa request mo',
  'Your earlier request was carried out on {{date}}.': 'Nagawa na noong {{date}} ang nauna mong request.',
  'You asked on {{date}}.': 'Nag-request ka noong {{date}}.',
  'Withdraw request': 'Bawiin ang request',
  'This device, since {{date}}': 'Ang device na ito, mula {{date}}',
  'Since {{date}}': 'Mula {{date}}',
  'Not counted in your limit.': 'Hindi kasama sa limit mo.',
  'Sign this browser out?': 'I-sign out ang browser na ito?',
  'Sign it out': 'I-sign out',
  'Browser signed out': 'Na-sign out na ang browser',
  'Remove this device?': 'Aalisin ang device na ito?',
  'It is signed out at once, and another can take its place. You can do this once in 30 days.':
    'Masa-sign out agad ito, at puwede nang palitan ng iba. Isang beses mo lang ito magagawa sa loob ng 30 araw.',
  'Device removed': 'Inalis na ang device',
  Devices: 'Mga device',
  'You can use {{count}} device at a time.': '{{count, na}} device lang ang puwede mong gamitin.',
  'You can use {{count}} devices at a time.': '{{count, na}} device lang ang puwede mong gamitin.',
  'Your account': 'Account mo',
  'Personal details': 'Personal na detalye',
  Name: 'Pangalan',
  'Birth date': 'Birthday',
  'Edit contact details': 'I-edit ang contact details',
  'Government numbers': 'Government numbers',
  'They show once payroll has confirmed your sign-in.':
    'Lalabas ang mga ito kapag na-confirm na ng payroll ang sign-in mo.',
  'Ask HR to correct any of these.': 'Kung may mali, ipaayos sa HR.',
  Employment: 'Trabaho',
  Employer: 'Employer',
  Position: 'Posisyon',
  Department: 'Department',
  Hired: 'Na-hire noong',
  'Pay schedule': 'Schedule ng sahod',
  'Tax status': 'Tax status',
  'Charting type': 'Charting type',
  'For the face check': 'Para sa face check',
  'Not enrolled': 'Hindi pa enrolled',
  'What is erased, and what stays': 'Ano ang mabubura, at ano ang maiiwan',
  'Your location wasn’t found. Allow precise location, and try near a window.':
    'Hindi makuha ang location mo. I-allow ang precise location, at subukan malapit sa bintana.',
  'Are you at home now?': 'Nasa bahay ka ba ngayon?',
  'HR will see where you are, and can make it your home zone.':
    'Makikita ng HR kung nasaan ka, at puwede nila itong gawing home zone mo.',
  'Send this place': 'I-send ang lugar na ito',
  'Your home’s place is with HR': 'Nasa HR na ang location ng bahay mo',
  'You can clock in there once it is approved. You’ll get a message.':
    'Makakapag-clock in ka roon kapag approved na. May darating sa iyong message.',
  'Send it again': 'I-send ulit',
  'I have moved': 'Lumipat na ako',
  'Your home zone isn’t set': 'Hindi pa naka-set ang home zone mo',
  'To clock in at home, send your place while you are there.':
    'Para makapag-clock in sa bahay, i-send ang location mo habang nandoon ka.',
  'Send my home’s place': 'I-send ang location ng bahay ko',
  'Remote work': 'Remote work',
  'A night shift goes by the day on which it starts.': 'Sa night shift, ang araw ng simula ang sinusunod.',
  Probationary: 'Probationary',
  Contractual: 'Contractual',
  Resigned: 'Nag-resign',
  Monday: 'Lunes',
  Tuesday: 'Martes',
  Wednesday: 'Miyerkules',
  Thursday: 'Huwebes',
  Friday: 'Biyernes',
  Saturday: 'Sabado',
  Sunday: 'Linggo',
  Weekly: 'Lingguhan',
  'Semi-monthly': 'Kinsenas',
  Monthly: 'Buwanan',
  'Every day': 'Araw-araw',
  '{{days}}, until {{date}}.': '{{days}}, hanggang {{date}}.',
  '{{days}}, from {{date}}.': '{{days}}, simula {{date}}.',
  'On {{date}}.': 'Sa {{date}}.',
  'Phone app or browser.': 'Phone app o browser.',
  'Phone app only.': 'Phone app lang.',
  'At home': 'Sa bahay',
  Anywhere: 'Kahit saan',

  // Field errors
  'Some fields need correcting.': 'May mga kailangan pang itama.',
  'This is required.': 'Kailangan ito.',
  'Use at least {{minimum}} characters.': 'Dapat {{minimum, na}} character pataas.',
  'Use at most {{maximum}} characters.': 'Hanggang {{maximum, na}} character lang.',
  'Enter a number.': 'Maglagay ng number.',
  'Enter a whole number.': 'Maglagay ng number na walang decimal.',
  'Choose one of the options.': 'Pumili ng isa.',
  'This link or choice is not valid.': 'Hindi valid ang link o ang napili.',
  'Enter an e-mail address.': 'Maglagay ng e-mail address.',
  'Enter one e-mail address.': 'Isang e-mail address lang ang ilagay.',
  'Enter a phone number, such as 0917 123 4567.': 'Maglagay ng phone number, gaya ng 0917 123 4567.',
  'Choose a date.': 'Pumili ng petsa.',
  'Choose a date between 1900 and 2099.': 'Pumili ng petsa mula 1900 hanggang 2099.',
  'Choose a month.': 'Pumili ng buwan.',
  'Choose a time.': 'Pumili ng oras.',
  'Choose a time between 1970 and 2099.': 'Pumili ng oras mula 1970 hanggang 2099.',
  'Enter an amount, such as 1,234.50.': 'Maglagay ng halaga, gaya ng 1,234.50.',
  'Enter an amount that is not negative.': 'Hindi puwedeng negative ang halaga.',
  'Enter an amount above zero.': 'Dapat higit sa zero ang halaga.',
  'Choose at least {{minimum}}.': 'Pumili ng kahit {{minimum}}.',
  'Choose at most {{maximum}}.': 'Hanggang {{maximum}} lang ang piliin.',
  'Enter at least {{minimum}}.': 'Dapat {{minimum}} pataas.',
  'Enter at most {{maximum}}.': 'Hanggang {{maximum}} lang.',

  // Refusals
  'Give one version for each id.': 'Magbigay ng isang version sa bawat id.',
  'Enter all the digits of the code.': 'Ilagay ang lahat ng digit ng code.',
  'Enter the 6 digits that the app shows, or a whole recovery code.':
    'Ilagay ang 6 na digit na nasa app, o ang buong recovery code.',
  'Choose how many payslips repay it.': 'Piliin kung sa ilang payslip ito huhulugan.',
  'Choose the day on which it was spent.': 'Piliin ang araw kung kailan ito ginastos.',
  'Add a photo of the receipt, or tick that there is none.':
    'Maglagay ng litrato ng resibo, o i-check na walang resibo.',
  'Use digits only, with or without dashes.': 'Number lang ang ilagay, may dash man o wala.',
  '{{label}} numbers have {{digits}} digits.': 'May {{digits, na}} digit ang {{label}} number.',
  'Enrolment needs your consent.': 'Kailangan ang pahintulot mo para ma-enroll.',
  'Enter all {{digits}} digits.': 'Ilagay ang lahat ng {{digits, na}} digit.',
  'Seal the PIN to this kiosk’s key.': 'I-seal ang PIN gamit ang key ng kiosk na ito.',
  'Choose where this kiosk is kept.': 'Piliin kung saan nakapuwesto ang kiosk.',
  'This PIN is too easy to guess. Choose another.': 'Madaling hulaan ang PIN na ito. Pumili ng iba.',
  'Upload the photo first.': 'I-upload muna ang litrato.',
  'The last day can’t be before the first.': 'Hindi puwedeng mauna ang huling araw sa unang araw.',
  'A request covers at most {{days}} days.': 'Hanggang {{days, na}} araw lang ang isang request.',
  'File one missed punch for each day.': 'Mag-file ng hiwalay na missed punch sa bawat araw.',
  'Leave covers every workday from its first day to its last.':
    'Sakop ng leave ang bawat araw na may pasok, mula sa una hanggang sa huling araw nito.',
  'Choose dates from the first day to the last.': 'Pumili ng mga petsa mula sa una hanggang sa huling araw.',
  'Choose a leave type.': 'Pumili ng klase ng leave.',
  'The two times must differ.': 'Dapat magkaiba ang dalawang oras.',
  'Give the time in, the time out, or both.': 'Ilagay ang oras ng in, ng out, o pareho.',
  'Choose when it starts.': 'Piliin kung anong oras ito magsisimula.',
  'Choose when it ends.': 'Piliin kung anong oras ito matatapos.',
  'Say why you are rejecting it.': 'Sabihin kung bakit mo ito ire-reject.',
  'Choose a last day within {{days}} days after the first.':
    'Pumili ng huling araw na hindi lalampas sa {{days, na}} araw mula sa una.',
  'Choose a day within {{days}} days of the first.':
    'Pumili ng araw na hindi lalampas sa {{days, na}} araw mula sa una.',
  'Choose the shift that you want.': 'Piliin ang shift na gusto mo.',
  'Choose the other day.': 'Piliin ang isa pang araw.',
  'Choose a colleague.': 'Pumili ng katrabaho.',
  'The two days must differ.': 'Dapat magkaiba ang dalawang araw.',
  'A stand-in covers at most {{days}} days.': 'Hanggang {{days, na}} araw lang ang kapalit.',
  'Choose at least one person.': 'Pumili ng kahit isang tao.',
  'A colleague helped you sign in, so this opens once someone in payroll has confirmed that it is you.':
    'Katrabaho ang tumulong sa pag-sign in mo, kaya bubukas ito kapag na-confirm na ng payroll na ikaw nga ito.',
  'This {{noun}} was not found. It may have been deleted.': 'Hindi makita ang {{noun}} na ito. Baka nabura na.',
  'Your role doesn’t allow this. An owner can change it.':
    'Hindi ito sakop ng role mo. Owner ang puwedeng magbago nito.',
  'Another employee has this address.': 'May ibang empleyado nang gumagamit ng address na ito.',
  'This code is wrong or has expired. Check it, or ask for a new one.':
    'Mali o expired na ang code na ito. I-check ito, o humingi ng bago.',
  'You hold a role, so an owner changes your address, in the admin area.':
    'May role ka, kaya owner ang magpapalit ng address mo sa admin area.',
  device: 'device',
  'You can remove a device once in {{days}} days. Ask HR to release this one.':
    'Isang beses lang kada {{days, na}} araw puwedeng mag-alis ng device. Ipa-release ito sa HR.',
  'This recovery code is wrong, or has been used.': 'Mali o nagamit na ang recovery code na ito.',
  'Too many wrong codes were tried. Wait {{duration}}, or use a recovery code.':
    'Masyado nang maraming maling code. Maghintay nang {{duration}}, o gumamit ng recovery code.',
  'Too many wrong codes were tried. Wait {{duration}}, or start the set-up again.':
    'Masyado nang maraming maling code. Maghintay nang {{duration}}, o ulitin ang set-up.',
  'This code is wrong. If the next one fails too, check your phone’s clock.':
    'Mali ang code na ito. Kung mali rin ang susunod, i-check ang oras ng phone mo.',
  'This code has been used. Wait for the app to show the next one.':
    'Nagamit na ang code na ito. Hintayin ang susunod sa app.',
  'Enter the code from your authenticator app.': 'Ilagay ang code galing sa authenticator app mo.',
  'Only someone who holds a role can open the admin area.': 'Ang may role lang ang puwedeng magbukas ng admin area.',
  'A colleague entered your e-mail address, so the admin area opens once an owner has confirmed it.':
    'Katrabaho ang naglagay ng e-mail address mo, kaya bubukas ang admin area kapag na-confirm na ito ng owner.',
  'HR has withdrawn this announcement.': 'Binawi na ng HR ang announcement na ito.',
  'This company doesn’t take requests for cash advances.':
    'Hindi tumatanggap ang kumpanya ng request para sa cash advance.',
  'An advance must be repaid within {{count}} payslip.':
    'Dapat mabayaran ang cash advance sa loob ng {{count, na}} payslip.',
  'An advance must be repaid within {{count}} payslips.':
    'Dapat mabayaran ang cash advance sa loob ng {{count, na}} payslip.',
  'Advances can come to {{amount}} at most, counting any that are still owed or asked for.':
    'Hanggang {{amount}} lang ang cash advance, kasama ang hindi pa bayad at ang naka-request na.',
  'No coming payslip could repay this. Ask payroll about it.':
    'Walang darating na payslip na mapagkakaltasan nito. Magtanong sa payroll.',
  'This company doesn’t take requests for reimbursements.':
    'Hindi tumatanggap ang kumpanya ng request para sa reimbursement.',
  'Ask for it once the money has been spent.': 'I-request ito kapag nagastos na ang pera.',
  'This day is outside the time of employment.': 'Hindi sakop ng panahon ng trabaho ang araw na ito.',
  employer: 'employer',
  'Choose the employer.': 'Piliin ang employer.',
  employee: 'empleyado',
  'One of these photos is enrolled already. Take new ones.':
    'Naka-enroll na ang isa sa mga litratong ito. Kumuha ng mga bago.',
  'No face was found in this photo. Use a clear one, taken from the front.':
    'Walang nakitang mukha sa litrato. Gumamit ng malinaw at nakaharap.',
  'This photo has more than one face. Use one with nobody else in it.':
    'Higit sa isa ang mukha sa litrato. Gumamit ng walang ibang kasama.',
  'This photo is too dark. Use one with light on the face.':
    'Masyadong madilim ang litrato. Dapat naiilawan ang mukha.',
  'The face is too small in this photo. Use one taken from closer.':
    'Masyadong maliit ang mukha sa litrato. Kunan nang mas malapit.',
  'This photo is blurred. Use a sharper one.': 'Malabo ang litrato. Gumamit ng mas malinaw.',
  'The head is turned in this photo. Use one that looks straight at the camera.':
    'Nakalingon sa litrato. Dapat diretso ang tingin sa camera.',
  'The nose and mouth seem to be covered in this photo. Use one with no mask.':
    'Mukhang may takip ang ilong at bibig. Gumamit ng walang mask.',
  'This photo is here twice. Use another, or leave it out.':
    'Dalawang beses nailagay ang litratong ito. Palitan o alisin ito.',
  'The light is behind you in this photo. Turn to face it, and take the photo again.':
    'Nasa likod mo ang ilaw. Humarap dito, at ulitin ang litrato.',
  'This didn’t pass as a live photo. Take it in person, in brighter, even light.':
    'Hindi ito pumasa bilang live na kuha. Kunan nang personal, sa mas maliwanag at pantay na ilaw.',
  'This doesn’t look like the person in the other photos. Take it again.':
    'Hindi ito kamukha ng nasa ibang litrato. Ulitin ito.',
  'Send a selfie or a PIN.': 'Mag-send ng selfie o PIN.',
  'This code is wrong, used or expired. Check it, or ask HR for a new one.':
    'Mali, nagamit na o expired ang code na ito. I-check ito, o humingi ng bago sa HR.',
  'This site takes no punches from a browser. Use the Tapat phone app.':
    'Bawal mag-punch sa browser sa site na ito. Gamitin ang Tapat phone app.',
  'Upload the photo again.': 'I-upload ulit ang litrato.',
  'Give each punch a new id.': 'Bigyan ng bagong id ang bawat punch.',
  punch: 'punch',
  '{{leaveType}} is limited to other people. Choose another.':
    'Para sa ibang empleyado lang ang {{leaveType}}. Pumili ng iba.',
  '{{leaveType}} can be taken from {{date}}.': 'Magagamit ang {{leaveType}} simula {{date}}.',
  'This takes {{days}}, and the balance of {{leaveType}} is {{short}} short.':
    '{{days}} ang kailangan dito, at kulang nang {{short}} ang natitirang {{leaveType}}.',
  '{{leaveType}} is no longer offered. Choose another.': 'Wala nang {{leaveType}}. Pumili ng iba.',
  '{{leaveType}} is taken in whole days.': 'Buong araw lang puwede ang {{leaveType}}.',
  'This takes {{days}}, and {{leaveType}} gives at most {{most}}.':
    '{{days}} ang kailangan dito, pero hanggang {{most}} lang ang {{leaveType}}.',
  'SSS pays only for a sickness of {{days}} days or more. Choose another leave type.':
    'Nagbabayad lang ang SSS kung {{days, na}} araw pataas ang sakit. Pumili ng ibang klase ng leave.',
  'SSS pays once paid sick leave is spent. File the {{days}} left of {{leaveType}} first.':
    'Magbabayad ang SSS kapag ubos na ang sick leave na may bayad. I-file muna ang natitirang {{days}} ng {{leaveType}}.',
  'leave type': 'klase ng leave',
  photo: 'litrato',
  'pay group': 'pay group',
  'pay period': 'cutoff',
  'This employee was not found. Choose another.': 'Hindi makita ang empleyadong ito. Pumili ng iba.',
  payslip: 'payslip',
  'No rate of pay is set.': 'Walang naka-set na rate.',
  'No shift is set.': 'Walang naka-set na shift.',
  'This request is no longer waiting.': 'Hindi na naghihintay ang request na ito.',
  'This request is no longer waiting. It was withdrawn.': 'Hindi na naghihintay ang request na ito. Binawi na ito.',
  'This request is no longer waiting. HR has declined it.':
    'Hindi na naghihintay ang request na ito. Tinanggihan ito ng HR.',
  'This request is no longer waiting. The data has been erased.':
    'Hindi na naghihintay ang request na ito. Nabura na ang data.',
  'You sign in with this address, so it can be changed but not removed.':
    'Ito ang gamit mo sa pag-sign in, kaya puwede itong palitan pero hindi puwedeng alisin.',
  'You can change your address once someone in payroll has confirmed your sign-in.':
    'Mapapalitan mo ang address mo kapag na-confirm na ng payroll ang sign-in mo.',
  'Too many codes were sent. Try again in {{minutes}} minutes.':
    'Masyado nang maraming code ang na-send. Subukan ulit pagkalipas ng {{minutes, na}} minuto.',
  'Only a rejected punch can be sent to HR.': 'Na-reject na punch lang ang puwedeng i-send sa HR.',
  'HR has already looked at this punch. If you were at work, file a missed punch.':
    'Natingnan na ng HR ang punch na ito. Kung pumasok ka, mag-file ng missed punch.',
  'You can clock in once HR has enrolled your reference photo.':
    'Makakapag-clock in ka kapag na-enroll na ng HR ang reference photo mo.',
  'HR has not allowed you to clock in at home.': 'Hindi ka pa pinapayagan ng HR na mag-clock in sa bahay.',
  'Send your place from the Tapat phone app.': 'Sa Tapat phone app i-send ang location mo.',
  'This file always covers everyone.': 'Laging para sa lahat ang file na ito.',
  office: 'opisina',
  'After leaving, ask HR for your time records.':
    'Dahil wala ka na sa kumpanya, sa HR na humingi ng mga time record mo.',
  'This file comes as: {{formats}}.': 'Makukuha ang file na ito bilang: {{formats}}.',
  'There is nothing to put in this file.': 'Walang mailalagay sa file na ito.',
  'This file can’t be made yet. {{reasons}}': 'Hindi pa magagawa ang file na ito. {{reasons}}',
  'Choose what the file should cover.': 'Piliin kung ano ang sakop ng file.',
  'This file can be made once the run is posted.': 'Magagawa ang file na ito kapag na-post na ang payroll.',
  'HR has not released this tax form yet.': 'Hindi pa nire-release ng HR ang tax form na ito.',
  'You have a form from each of your employers in this year. Choose one.':
    'May form ka sa bawat naging employer mo sa taong ito. Pumili ng isa.',
  employment: 'trabaho',
  'This run is another employer’s.': 'Sa ibang employer ang payroll na ito.',
  'Payroll has already released this. They can take that back under Cash requests, until a payslip has it.':
    'Na-release na ito ng payroll. Puwede nila itong bawiin sa Cash requests habang wala pa ito sa payslip.',
  'Say why you are cancelling it.': 'Sabihin kung bakit mo ito ika-cancel.',
  'Nobody else can approve this. An approver must be named first, in an approval chain or under Reports to.':
    'Walang ibang puwedeng mag-approve nito. Kailangan munang maglagay ng approver ang HR, sa approval chain o sa Reports to.',
  'You can’t approve your own request.': 'Hindi mo puwedeng i-approve ang sarili mong request.',
  'This request is not with you, so there is nothing to do. It may have been reassigned.':
    'Wala sa iyo ang request na ito, kaya wala kang kailangang gawin. Baka nailipat na ito sa iba.',
  'The roster for {{date}} has changed since this was approved, so it can’t be put back. Undo the later change first, or set these days on the roster.':
    'Nabago na ang roster ng {{date}} mula nang ma-approve ito, kaya hindi na maibabalik. I-undo muna ang huling pagbabago, o ayusin ang mga araw na ito sa roster.',
  'You are not employed on {{date}}.': 'Hindi ka empleyado sa {{date}}.',
  '{{name}} is not employed on {{date}}.': 'Hindi empleyado si {{name}} sa {{date}}.',
  'You have leave on {{date}}, or have asked for it.': 'May leave ka sa {{date}}, o nag-request ka nito.',
  '{{name}} has leave on {{date}}, or has asked for it.': 'May leave si {{name}} sa {{date}}, o nag-request siya nito.',
  'Your schedule for {{date}} has changed since this was filed.':
    'Nabago ang schedule mo sa {{date}} mula nang ma-file ito.',
  '{{name}}’s schedule for {{date}} has changed since this was filed.':
    'Nabago ang schedule ni {{name}} sa {{date}} mula nang ma-file ito.',
  'The shift or the office that you would have on {{date}} is no longer in use.':
    'Hindi na ginagamit ang shift o opisinang papasukan mo sana sa {{date}}.',
  'The shift or the office that {{name}} would have on {{date}} is no longer in use.':
    'Hindi na ginagamit ang shift o opisinang papasukan sana ni {{name}} sa {{date}}.',
  '{{name}} can’t swap on {{date}}.': 'Hindi puwedeng makipag-swap si {{name}} sa {{date}}.',
  'Only an approver can name a stand-in.': 'Approver lang ang puwedeng pumili ng kapalit.',
  'This day has passed. Choose today or a later one.':
    'Lumipas na ang araw na ito. Piliin ang ngayon o mas huling araw.',
  '{{name}} already stands in, {{dates}}. Remove that first.': 'Kapalit na si {{name}} sa {{dates}}. Alisin muna iyon.',
  '{{name}} is away on some of these days too. Choose someone else.':
    'Wala rin si {{name}} sa ilan sa mga araw na ito. Pumili ng iba.',
  'stand-in': 'kapalit',
  colleague: 'katrabaho',
  'Choose someone on your team, your supervisor or another approver.':
    'Pumili sa team mo, o ang supervisor mo, o ibang approver.',
  'Choose only people who are on your team.': 'Mga nasa team mo lang ang piliin.',
  'This app is too old to show this kind of request. Update Tapat, or open it in a browser.':
    'Masyado nang luma ang app para sa ganitong request. I-update ang Tapat, o buksan ito sa browser.',
  '{{name}} filed it': 'na-file ito ni {{name}}',
  '{{name}} approved it': 'in-approve ito ni {{name}}',
  '{{name}} rejected it': 'ni-reject ito ni {{name}}',
  '{{name}} cancelled it': 'kinansel ito ni {{name}}',
  '{{name}} reassigned it to {{assignee}}': 'inilipat ito ni {{name}} kay {{assignee}}',
  '{{name}} released it': 'ni-release ito ni {{name}}',
  '{{name}} recalled it': 'binawi ito ni {{name}}',
  '{{name}} accepted it': 'pumayag si {{name}}',
  '{{name}} declined it': 'tumanggi si {{name}}',
  'Since you opened this request, {{events}}. It is now: {{status}}.':
    'Mula nang buksan mo ang request na ito, {{events}}. Status ngayon: {{status}}.',
  '{{first}}, then {{next}}': '{{first}}, saka {{next}}',
  'Another request to change your schedule on {{date}} is still waiting.':
    'May isa pang naghihintay na request para baguhin ang schedule mo sa {{date}}.',
  'Your colleague can’t swap on {{date}}.': 'Hindi puwedeng makipag-swap ang katrabaho mo sa {{date}}.',
  'Everyone here has the same schedule, so ask HR for this change.':
    'Iisa ang schedule ng lahat dito, kaya sa HR ipabago ito.',
  'This day is too far from today. Ask HR to change it.':
    'Masyadong malayo sa ngayon ang araw na ito. Ipabago ito sa HR.',
  'This shift is no longer in use. Choose another.': 'Hindi na ginagamit ang shift na ito. Pumili ng iba.',
  'No shift is set, so there is no time record. Punches are kept, and count once HR sets one.':
    'Walang naka-set na shift, kaya walang time record. Naka-save ang mga punch, at mabibilang kapag nag-set na ang HR.',
  'This went through the first time, so it was not done again.': 'Pumasok na ito noong una, kaya hindi na inulit.',
  'This device is no longer paired. Ask HR for a new code.':
    'Hindi na naka-pair ang device na ito. Humingi ng bagong code sa HR.',
  'A kiosk can only clock people in and out.': 'Pang-clock in at clock out lang ang kiosk.',
  'HR has revoked this kiosk.': 'Isinara na ng HR ang kiosk na ito.',
  'This no longer exists. Choose another.': 'Wala na ito. Pumili ng iba.',
  'This can’t be previewed. Nothing was done.': 'Hindi ito puwedeng i-preview. Walang nabago.',
  'Only the admin area can do this.': 'Sa admin area lang ito puwedeng gawin.',
  'Open your own time clock to do this.': 'Buksan ang sarili mong time clock para magawa ito.',
  'Only a paired kiosk can do this.': 'Naka-pair na kiosk lang ang puwedeng gumawa nito.',
  'This API key is unknown or revoked, or its maker is no longer an owner.':
    'Hindi kilala o binawi na ang API key na ito, o hindi na owner ang gumawa nito.',
  'An API key can’t do this. It needs a person.': 'Hindi ito puwede sa API key. Tao ang dapat gumawa.',
  'Set up an authenticator app first. An owner requires one.':
    'Mag-set up muna ng authenticator app. Required ito ng owner.',
  'After leaving, you can read only your payslips and tax forms.':
    'Dahil wala ka na sa kumpanya, payslip at tax form na lang ang makikita mo.',
  'The address is not valid.': 'Hindi valid ang address.',
  'Other records still use this one.': 'May ibang record pang gumagamit nito.',
  record: 'record',
  'The database can’t be reached. Try again in a moment.': 'Hindi maka-connect sa database. Subukan ulit mamaya.',
  'Other work is using these records. Try again in a moment.':
    'May ibang gumagamit ng mga record na ito. Subukan ulit mamaya.',
  'This file can’t be sent as asked.': 'Hindi ma-send nang ganito ang file.',
  'Something went wrong on the server. Try again. Reference: {{requestId}}':
    'Nagkaproblema sa server. Subukan ulit. Reference: {{requestId}}',
  'Too many codes were asked for from this network.': 'Masyado nang maraming code ang hiningi mula sa network na ito.',
  'Too many codes were tried from this network.': 'Masyado nang maraming code ang sinubukan mula sa network na ito.',
  'Too many pairing codes were tried from this network.':
    'Masyado nang maraming pairing code ang sinubukan mula sa network na ito.',
  'This kiosk has sent too much.': 'Masyado nang marami ang na-send ng kiosk na ito.',
  'You have sent too many photos.': 'Masyado ka nang maraming na-send na litrato.',
  'You have downloaded too many files.': 'Masyado ka nang maraming na-download.',
  'You have made too many changes.': 'Masyado ka nang maraming binago.',
  'You have asked the server for too much.': 'Masyado ka nang maraming binuksan.',
  'Try again in {{minutes}} minutes.': 'Subukan ulit pagkalipas ng {{minutes, na}} minuto.',
  'The upload must be a whole multipart form with one part named "file".':
    'Dapat buong multipart form ang upload, na may isang part na "file" ang pangalan.',
  'Choose a file.': 'Pumili ng file.',
  'The request is larger than {{limitMb}} MB.': 'Lampas sa {{limitMb}} MB ang ipinadala.',
  'The request body is not valid JSON.': 'Hindi valid na JSON ang ipinadala.',
  'This request has moved on. It is now: {{status}}.': 'Nagbago na ang request na ito. Status ngayon: {{status}}.',
  'Only the person who filed a request, or HR, can cancel it.':
    'Ang nag-file lang o ang HR ang puwedeng mag-cancel ng request.',
  'You can’t decide your own request.': 'Hindi mo puwedeng desisyunan ang sarili mong request.',
  'This request is waiting for someone else.': 'Ibang tao ang hinihintay ng request na ito.',
  '{{time}} is too far from the shift of {{day}}.': 'Masyadong malayo ang {{time}} sa shift ng {{day}}.',
  'An approved clock-in at {{time}} would still count. If it is wrong, ask HR to cancel it first.':
    'Mabibilang pa rin ang approved na clock-in nang {{time}}. Kung mali iyon, ipa-cancel muna sa HR.',
  'An approved clock-out at {{time}} would still count. If it is wrong, ask HR to cancel it first.':
    'Mabibilang pa rin ang approved na clock-out nang {{time}}. Kung mali iyon, ipa-cancel muna sa HR.',
  'Did you mean {{time}}?': '{{time}} ba ang ibig mong sabihin?',
  'If the time is right, file that overtime first.': 'Kung tama ang oras, i-file muna ang overtime na iyon.',
  '{{time}} has not come yet.': 'Hindi pa dumarating ang {{time}}.',
  'This job is exempt from overtime pay, so an overtime request would add nothing.':
    'Walang overtime pay ang trabahong ito, kaya walang madadagdag ang overtime request.',
  'This makes {{duration}}, and overtime can be at most {{longest}}. Check AM and PM.':
    'Aabot ito ng {{duration}}, pero hanggang {{longest}} lang ang overtime. I-check ang AM at PM.',
  'This lies inside the shift, {{hours}}, which is paid without a request. Overtime comes before it, after it, or wholly in an unpaid break.':
    'Nasa loob ito ng shift, {{hours}}, na may bayad kahit walang request. Puwede lang ang overtime bago o pagkatapos ng shift, o sa loob ng break na walang bayad.',
  'It must end after it starts, and within 24 hours.':
    'Dapat mas huli ang tapos kaysa sa simula, at sa loob ng 24 na oras.',
  'Change the date instead.': 'Ang petsa na lang ang palitan.',
  '{{day}} is a whole day of paid leave, on which work adds nothing. HR can cancel the leave first.':
    'Buong araw na leave na may bayad ang {{day}}, kaya walang dagdag kahit pumasok. Puwedeng ipa-cancel muna sa HR ang leave.',
  'A day off has no shift to fill. Give the times.': 'Walang shift sa day off. Ilagay ang mga oras.',
  'This is before the hire date, {{date}}.': 'Mas maaga ito sa unang araw sa trabaho, {{date}}.',
  'This is after the last day of employment.': 'Lampas na ito sa huling araw sa trabaho.',
  'No shift is set, so no time is recorded. HR must assign one first.':
    'Walang naka-set na shift, kaya walang nare-record na oras. Kailangan munang mag-assign ang HR.',
  'This covers only rest days or holidays, so no leave is needed.':
    'Rest day o holiday lang ang mga ito, kaya hindi kailangan ng leave.',
  'This overlaps a request for {{when}}.': 'May kasabay na itong request para sa {{when}}.',
  'You have no shift to change on this day.': 'Wala kang shift na papalitan sa araw na ito.',
  'You already have this shift. Choose another.': 'Ito na ang shift mo. Pumili ng iba.',
  'Choose one rest day and one day on which you have a shift.':
    'Pumili ng isang rest day at isang araw na may shift ka.',
  'The two of you have nothing to swap on {{date}}.': 'Wala kayong mapagpapalitan sa {{date}}.',
  'One of you would lose a rest day. Choose a second day that gives it back.':
    'Mawawalan ng rest day ang isa sa inyo. Pumili ng pangalawang araw para maibalik iyon.',
  'Choose a colleague from the list.': 'Pumili ng katrabaho sa listahan.',
  'Many faces are being checked right now. Try again in a moment.':
    'Maraming mukha ang chine-check ngayon. Subukan ulit mamaya.',
  'This file can’t be read as a photo. Use a whole JPEG, PNG or WebP of at most {{most}} megapixels.':
    'Hindi mabasa bilang litrato ang file na ito. Gumamit ng buong JPEG, PNG o WebP na hanggang {{most}} megapixel.',
  'The file is larger than {{limitMb}} MB.': 'Lampas sa {{limitMb}} MB ang file.',

  // Messages and mail
  'If you did not expect this, tell HR or your manager at once.':
    'Kung hindi mo ito inaasahan, sabihan agad ang HR o ang manager mo.',
  'If you did not get the money, tell HR at once.': 'Kung hindi mo natanggap ang pera, sabihan agad ang HR.',
  'You are now paid in cash.': 'Cash na ang sahod mo.',
  bank: 'bank',
  'Your pay now goes to your {{bank}} account ending in {{lastDigits}}.':
    'Mapupunta na ang sahod mo sa {{bank}} account mong nagtatapos sa {{lastDigits}}.',
  'Your pay now goes to your {{bank}} account, whose number is not on record yet.':
    'Mapupunta na ang sahod mo sa {{bank}} account mo, pero wala pa sa record ang number nito.',
  'By {{name}}.': 'Galing kay {{name}}.',
  'For {{dates}}': 'Para sa {{dates}}',
  '{{type}} request from {{name}}': '{{type}} request ni {{name}}',
  'under Approvals': 'sa Mga approval',
  'under Requests in the admin area': 'sa Requests sa admin area',
  'Decide it {{where}}.': 'Desisyunan ito {{where}}.',
  'Decide them {{where}}.': 'Desisyunan ang mga ito {{where}}.',
  '{{type}} request filed': 'Na-file ang {{type}} request',
  '{{type}} request approved at Tier 1': 'Approved sa Tier 1 ang {{type}} request',
  '{{type}} request approved': 'Approved ang {{type}} request',
  '{{type}} request rejected': 'Na-reject ang {{type}} request',
  '{{type}} request cancelled': 'Na-cancel ang {{type}} request',
  '{{type}} request reassigned': 'Inilipat sa ibang approver ang {{type}} request',
  '{{type}} request released': 'Na-release ang {{type}} request',
  '{{type}} request recalled': 'Binawi ang {{type}} request',
  '{{type}} request accepted': 'Tinanggap ang {{type}} request',
  '{{type}} request declined': 'Tinanggihan ang {{type}} request',
  'By {{name}}: {{remark}}': 'Sabi ni {{name}}: {{remark}}',
  'Your clock-in was accepted by HR': 'Tinanggap ng HR ang clock-in mo',
  'Your clock-out was accepted by HR': 'Tinanggap ng HR ang clock-out mo',
  'Your clock-in was voided by HR': 'Na-void ng HR ang clock-in mo',
  'Your clock-out was voided by HR': 'Na-void ng HR ang clock-out mo',
  'Your clock-in stays rejected': 'Rejected pa rin ang clock-in mo',
  'Your clock-out stays rejected': 'Rejected pa rin ang clock-out mo',
  '{{when}}, at {{offices}}': '{{when}}, sa {{offices}}',
  '{{day}}: {{after}} (was {{before}})': '{{day}}: {{after}} (dating {{before}})',
  'Announcement withdrawn': 'Binawi ang announcement',
  'HR has taken it down.': 'Inalis na ito ng HR.',
  'For you to decide, under Approvals.': 'Ikaw ang magdedesisyon, sa Mga approval.',
  'For an administrator to decide, under Requests in the admin area.':
    'Administrator ang magdedesisyon, sa Requests sa admin area.',
  'For you to decide in place of {{approverName}}, under Approvals.':
    'Ikaw ang magdedesisyon kapalit ni {{approverName}}, sa Mga approval.',
  'Your request needs an approver': 'Kailangan ng approver ang request mo',
  '{{when}}. Nobody else can decide it now. Reassign it under Requests in the admin area.':
    '{{when}}. Wala nang ibang puwedeng magdesisyon dito. Ilipat ito sa iba, sa Requests sa admin area.',
  'The cutoff of {{date}} pays only what is approved.': 'Approved lang ang mababayaran sa cutoff ng {{date}}.',
  'You take over from {{approverName}}.': 'Ikaw na ang papalit kay {{approverName}}.',
  '{{approverName}} is away.': 'Wala si {{approverName}}.',
  'Who approves while you are away?': 'Sino ang mag-a-approve habang wala ka?',
  'Name a stand-in for {{dates}}, under Approvals.': 'Pumili ng kapalit para sa {{dates}}, sa Mga approval.',
  '{{standInName}} stands in for {{approverName}}': 'Si {{standInName}} ang kapalit ni {{approverName}}',
  '{{dates}}. Either can decide the requests that wait on those days.':
    '{{dates}}. Puwedeng magdesisyon ang kahit sino sa dalawa sa mga request sa mga araw na iyon.',
  '{{standInName}} no longer stands in for {{approverName}}':
    'Hindi na si {{standInName}} ang kapalit ni {{approverName}}',
  'It was for {{dates}}.': 'Para sana ito sa {{dates}}.',
  '{{filerName}} filed overtime for their team.': 'Nag-file si {{filerName}} ng overtime para sa team niya.',
  '{{employeeName}} asks to swap shifts with you': 'Gustong makipag-swap ng shift sa iyo ni {{employeeName}}',
  'The swap is for {{when}}. Open it to agree or decline.':
    'Para sa {{when}} ang swap. Buksan para pumayag o tumanggi.',
  '{{colleagueName}} agreed to your swap': 'Pumayag si {{colleagueName}} sa swap ninyo',
  'The swap is for {{when}}. Your schedule stays the same until it is approved.':
    'Para sa {{when}} ang swap. Hindi magbabago ang schedule mo hangga’t hindi ito approved.',
  '{{colleagueName}} declined your swap': 'Tumanggi si {{colleagueName}} sa swap',
  'The swap was for {{when}}. Your schedule stays the same.':
    'Para sana sa {{when}} ang swap. Hindi magbabago ang schedule mo.',
  '{{type}} approved for {{employeeName}}': 'Approved ang {{type}} ni {{employeeName}}',
  'Release it under Cash requests in the admin area.': 'I-release ito sa Cash requests sa admin area.',
  'Your cash advance was handed over': 'Naibigay na ang cash advance mo',
  'Payroll recorded that you got it on {{date}}. Your payslips now repay it.':
    'Ayon sa payroll, natanggap mo ito noong {{date}}. Ikakaltas na ito sa mga payslip mo.',
  'Your reimbursement was handed over': 'Naibigay na ang reimbursement mo',
  'Payroll recorded that your expense of {{spentOn}} was paid back on {{date}}.':
    'Ayon sa payroll, naibalik noong {{date}} ang ginastos mo noong {{spentOn}}.',
  'Your reimbursement comes with your pay': 'Kasama sa sahod mo ang reimbursement mo',
  'Payroll has added your expense of {{spentOn}} to your coming payslip.':
    'Isinama na ng payroll sa darating mong payslip ang ginastos mo noong {{spentOn}}.',
  'Your request waits for payroll again': 'Naghihintay ulit sa payroll ang request mo',
  'Payroll took back its release. No payslip pays it or deducts it for now.':
    'Binawi ng payroll ang pag-release. Hindi muna ito idadagdag o ikakaltas sa payslip.',
  'HR has looked at it. If you were at work, file a missed punch.':
    'Natingnan na ito ng HR. Kung pumasok ka, mag-file ng missed punch.',
  'HR accepted the punches that arrived late': 'Tinanggap ng HR ang mga punch na huling dumating',
  'Your late punches are with HR again': 'Nasa HR ulit ang mga punch mong huling dumating',
  'HR took back its decision. They count once HR accepts them.':
    'Binawi ng HR ang desisyon. Mabibilang ang mga ito kapag tinanggap ng HR.',
  'You can clock in at home': 'Puwede kang mag-clock in sa bahay',
  'You can clock in anywhere': 'Puwede kang mag-clock in kahit saan',
  'HR changed where you can clock in': 'Binago ng HR kung saan ka puwedeng mag-clock in',
  'Your profile lists any days on which you can clock in away from the office.':
    'Nasa profile mo ang mga araw na puwede kang mag-clock in sa labas ng opisina, kung mayroon.',
  'Your home zone is set': 'Naka-set na ang zone ng bahay mo',
  'You can clock in there on the days that HR allows.': 'Puwede kang mag-clock in doon sa mga araw na pinayagan ng HR.',
  'HR declined the place that you sent as your home': 'Hindi tinanggap ng HR ang lugar na sinend mo bilang bahay mo',
  'Your clock-in at a kiosk was not counted': 'Hindi nabilang ang clock-in mo sa kiosk',
  'Your clock-out at a kiosk was not counted': 'Hindi nabilang ang clock-out mo sa kiosk',
  'It was made on {{when}}. {{cause}} HR has it, and can still accept it.':
    'Ginawa ito noong {{when}}. {{cause}} Nasa HR na ito, at puwede pa nilang tanggapin.',
  'HR gave you a new kiosk PIN': 'Binigyan ka ng HR ng bagong PIN sa kiosk',
  'Your schedule has changed': 'Nabago ang schedule mo',
  'And {{count}} more day.': 'At {{count, na}} araw pa.',
  'And {{count}} more days.': 'At {{count, na}} araw pa.',
  'Work suspension changed': 'Nabago ang suspension ng pasok',
  'Work suspension withdrawn: {{reason}}': 'Binawi ang suspension ng pasok: {{reason}}',
  'It was for {{when}}, and no longer covers you.': 'Para ito sa {{when}}, at hindi ka na sakop nito.',
  'Your payslip is ready': 'Nandito na ang payslip mo',
  'Your pay is on hold': 'Naka-hold ang sahod mo',
  'Your pay has been released': 'Na-release na ang sahod mo',
  'Your BIR 2316 for {{year}} is ready': 'Handa na ang BIR 2316 mo para sa {{year}}',
  'Download it from Payslips.': 'I-download ito sa Payslip.',
  'Payroll submitted for your approval': 'May payroll na kailangan ng approval mo',
  'Review it under Run payroll.': 'I-review ito sa Run payroll.',
  'Payroll approved': 'Approved na ang payroll',
  'It can now be posted.': 'Puwede na itong i-post.',
  'Payroll sent back': 'Ibinalik ang payroll',
  'The remark is on the run.': 'Nasa run ang komento.',
  'Posted pay sent for your check': 'May na-post na sahod na kailangan mong i-check',
  'It goes in no bank file until you confirm it.': 'Hindi ito isasama sa bank file hangga’t hindi mo kino-confirm.',
  'Maker and checker is now on': 'Naka-on na ang maker and checker',
  'Maker and checker is now off': 'Naka-off na ang maker and checker',
  'A second person approves each run before it is posted.':
    'May pangalawang taong mag-a-approve ng bawat run bago ito i-post.',
  'One person can now compute and post a run.': 'Puwede nang iisang tao ang mag-compute at mag-post ng run.',
  'Bank file settings changed': 'Nabago ang settings ng bank file',
  'They decide where pay goes, so check them under Reports.':
    'Dito nakasalalay kung saan napupunta ang sahod, kaya i-check sa Reports.',
  'HR changed your bank account': 'Pinalitan ng HR ang bank account mo',
  'A message is waiting': 'May message na naghihintay',
  'You can read it once your sign-in is confirmed.': 'Mababasa mo ito kapag na-confirm na ang sign-in mo.',
  'Your sign-in is confirmed': 'Na-confirm na ang sign-in mo',
  'Your whole account is now open to you.': 'Bukas na sa iyo ang buong account mo.',
  'HR changed your e-mail address': 'Pinalitan ng HR ang e-mail address mo',
  'You now sign in to Tapat as {{email}}.': '{{email}} na ang gamit mo sa pag-sign in sa Tapat.',
  'You now get your sign-in codes from HR.': 'Sa HR ka na kukuha ng sign-in code.',
  'HR released your device': 'Ni-release ng HR ang device mo',
  '{{model}} is signed out of Tapat, and you can sign in on another device. If it holds punches that it has not sent, its sign-in screen shows their times. File those as missed punches.':
    'Naka-sign out na sa Tapat ang {{model}}, at puwede ka nang mag-sign in sa ibang device. Kung may mga punch itong hindi na-send, makikita ang oras ng mga iyon sa sign-in screen nito. I-file ang mga iyon bilang missed punch.',
  'Your role in Tapat has changed': 'Nabago ang role mo sa Tapat',
  'In the admin area, you are now {{roles}}.': 'Role mo na ngayon sa admin area: {{roles}}.',
  '{{first}}, and {{second}}': '{{first}}, at {{second}}',
  'You no longer have a role in the admin area.': 'Wala ka nang role sa admin area.',
  'Reference photo approved': 'Approved ang reference photo',
  'Your selfies are now matched to it.': 'Dito na ikukumpara ang mga selfie mo.',
  'HR asks for another reference photo': 'Humihingi ang HR ng ibang reference photo',
  'Your data in Tapat was erased': 'Nabura na ang data mo sa Tapat',
  'As you asked, HR erased your {{data}}.': 'Gaya ng hiling mo, binura ng HR ang {{data}} mo.',
  'HR declined your deletion request': 'Tinanggihan ng HR ang hiling mong burahin ang data mo',
  '{{from}} to {{to}}': '{{from}} hanggang {{to}}',
  '{{day}}, from {{time}}': '{{day}}, mula {{time}}',
  '{{day}}, until {{time}}': '{{day}}, hanggang {{time}}',
  'The time lost is no absence or lateness. It is unpaid, except after {{duration}} of work that day.':
    'Hindi absent o late ang nawalang oras. Wala itong bayad, maliban kung nakapagtrabaho ka na nang {{duration}} sa araw na iyon.',
  'The time lost is paid.': 'May bayad ang nawalang oras.',
  'Your sign-in code is {{code}}. It lasts {{minutes}} minutes.':
    '{{code}} ang sign-in code mo. Magagamit ito sa loob ng {{minutes, na}} minuto.',
  'It is longer than usual because wrong codes were tried lately.':
    'Mas mahaba ito kaysa dati dahil may mga maling code na sinubukan kamakailan.',
  'Share it with nobody. If you didn’t ask for it, ignore this message.':
    'Huwag itong ibigay kahit kanino. Kung hindi ikaw ang humingi, huwag pansinin ang message na ito.',
  'Your Tapat sign-in code': 'Ang sign-in code mo sa Tapat',
  '{{employer}} invites you to Tapat': 'Iniimbitahan ka ng {{employer}} sa Tapat',
  'Hello {{firstName}},': 'Kumusta, {{firstName}}!',
  '{{employer}} uses Tapat for clocking in, leave and payslips.':
    'Tapat ang gamit ng {{employer}} para sa pag-clock in, leave at payslip.',
  'Open {{app}} on your phone and sign in as {{email}}. You get a one-time code by e-mail, so there is no password.':
    'Buksan ang {{app}} sa phone mo at mag-sign in gamit ang {{email}}. May darating na one-time code sa e-mail, kaya walang password.',
  'the Tapat app': 'Tapat app',
  'Confirm your new address for Tapat': 'I-confirm ang bago mong address para sa Tapat',
  'Enter {{code}} in Tapat to sign in with this address from now on. The code lasts {{minutes}} minutes.':
    'Ilagay ang {{code}} sa Tapat para ang address na ito na ang gamit mo sa pag-sign in. Magagamit ang code sa loob ng {{minutes, na}} minuto.',
  'Your e-mail address was changed': 'Napalitan ang e-mail address mo',
  'You now sign in to Tapat as {{newEmail}}. If you did not do this, tell HR at once.':
    '{{newEmail}} na ang gamit mo sa pag-sign in sa Tapat. Kung hindi ikaw ang nagpalit, sabihan agad ang HR.',
  'Open Tapat to decide it.': 'Buksan ang Tapat para desisyunan ito.',

  // Leave balances
  'Leave balances': 'Natitirang leave',
  'Nothing yet. Credits begin on {{date}}.': 'Wala pa. Magsisimula ang leave credits sa {{date}}.',
  'Balance {{days}}': 'Natira: {{days}}',
  '{{days}} of {{leaveType}}': '{{days}} ng {{leaveType}}',
  'Due in cash': 'Babayaran nang cash',
  'The next payslip pays {{leave}}.': 'Babayaran sa susunod na payslip ang {{leave}}.',
  'There are no leave types yet.': 'Wala pang klase ng leave.',
  'No limit': 'Walang limit',
  '{{days}} each January': '{{days}} tuwing Enero',
  '{{days}} a year, month by month': '{{days}} kada taon, naiipon buwan-buwan',
  '{{days}} after each year of service': '{{days}} sa bawat natapos na taon ng serbisyo',
  'Up to {{days}} per event': 'Hanggang {{days}} sa bawat pagkakataon',
  '{{count}} day left': '{{count, na}} araw pa',
  '{{count}} days left': '{{count, na}} araw pa',
  'after {{booked}} booked and {{pending}} pending':
    'bawas na ang {{booked, na}} naka-book at {{pending, na}} naghihintay',
  'after {{booked}} booked': 'bawas na ang {{booked, na}} naka-book',
  'after {{pending}} pending': 'bawas na ang {{pending, na}} naghihintay',
  'counts calendar days': 'bilang pati rest day at holiday',
  'no pay for time': 'walang sahod sa mga araw na ito',
  Granted: 'Ibinigay',
  'Rules changed': 'Nabago ang patakaran',
  'Leave taken': 'Nagamit na leave',
  Expired: 'Nag-expire',
  'Not carried over, due in cash': 'Hindi nailipat, babayaran nang cash',
  'Pro rata on leaving': 'Ayon sa naipasok bago umalis',
  Adjustment: 'Adjustment',
  'Balance imported': 'Balanse mula sa dating record',
  'Converted, due in cash': 'Na-convert, babayaran nang cash',
  'Converted to cash': 'Ginawang cash',

  // Payslips
  '{{name}} repaid': 'Nabayaran na sa {{name}}',
  'Each month': 'Kada buwan',
  'Each cutoff': 'Kada cutoff',
  Stopped: 'Itinigil',
  'Carried over': 'Naipon mula dati',
  Balance: 'Natitira',
  Loans: 'Mga loan',
  'Pay so far': 'Kita sa ngayon',
  'Gross estimate': 'Tantiya, wala pang kaltas',
  '{{amount}} more needs an approval': '{{amount}} pa ang kailangan ng approval',
  '{{amount}} not counted yet': '{{amount}} ang hindi pa nabibilang',
  'It is paid once a request is approved. A missing punch is valued at your shift’s time.':
    'Mababayaran ito kapag approved na ang request. Oras ng shift mo ang ginamit para sa kulang na punch.',
  'Waiting for approval': 'Naghihintay ng approval',
  'File a request': 'Mag-file ng request',
  Estimate: 'Tantiya',
  '{{dates}} · payday {{date}}': '{{dates}} · sahod sa {{date}}',
  'Earned through {{date}}': 'Kinita hanggang {{date}}',
  'An estimate, before contributions, tax and deductions. It counts corrections to earlier cutoffs. It leaves out one-off pay, such as a bonus.':
    'Tantiya lang ito, bago ang contribution, tax at kaltas. Kasama ang mga correction sa naunang cutoff. Hindi kasama ang minsanang bayad, gaya ng bonus.',
  'No time recorded yet': 'Wala pang naka-record na oras',
  'This cutoff’s pay shows here after your first punch. One-off pay comes with your payslip.':
    'Lalabas dito ang kita mo ngayong cutoff pagkatapos ng una mong punch. Sa payslip na ang mga minsanang bayad.',
  Payslip: 'Payslip',
  'Your pay': 'Sahod mo',
  'Payday {{date}}': 'Sahod sa {{date}}',
  'Net pay': 'Maiuuwing sahod',
  'No payslips yet': 'Wala pang payslip',
  'Your first one shows here when HR posts the cutoff.': 'Lalabas dito ang una mo kapag na-post na ng HR ang cutoff.',
  'Tax forms': 'Mga tax form',
  'Your year’s pay and tax, for a new employer, a loan or a visa.':
    'Sahod at tax mo sa buong taon, para sa bagong employer, loan o visa.',
  'BIR 2316 for {{year}}': 'BIR 2316 para sa {{year}}',
  'No work': 'Hindi pumasok',
  'Paid ahead, as scheduled': 'Nauna nang binayaran, ayon sa schedule',
  'no clock-out': 'walang clock-out',
  '{{type}} approved by {{names}}': '{{type}}, in-approve ni {{names}}',
  'Rule: {{rule}}.': 'Batayan: {{rule}}.',
  'On hold': 'Naka-hold',
  'Will be held': 'Iho-hold',
  'Comes off the held final pay': 'Ibabawas sa naka-hold na final pay',
  'Net pay, before clearance': 'Maiuuwing sahod, bago ang clearance',
  'Net pay, once HR releases it': 'Maiuuwing sahod, kapag ni-release na ng HR',
  'Net pay on {{date}}': 'Maiuuwing sahod sa {{date}}',
  'Taken on a later payslip': 'Ikinaltas sa kasunod na payslip',
  'Left to pay out': 'Natitirang ibibigay',
  'Open any line below to see how it was worked out.': 'I-tap ang kahit anong linya sa ibaba para makita ang kuwenta.',
  'Loan balances': 'Natitirang utang',
  'After this payslip': 'Pagkatapos ng payslip na ito',
  '{{year}} to date': '{{year}} hanggang ngayon',
  'Gross pay': 'Kabuuang kita',
  Contributions: 'Mga contribution',
  'Taxable pay': 'Sahod na may tax',
  'Tax withheld': 'Naikaltas na tax',
  'What changed': 'Ano ang nagbago',
  'Since {{dates}}, and what each change did to net pay':
    'Mula {{dates}}, at ang epekto ng bawat isa sa maiuuwing sahod',
  'Change in net pay': 'Pagbabago sa maiuuwing sahod',
  '{{price}} a day': '{{price}} kada araw',
  '{{price}} a month': '{{price}} kada buwan',
  '{{price}} an hour': '{{price}} kada oras',
  'ordinary day': 'karaniwang araw',
  'special day': 'special holiday',
  'double special day': 'double special holiday',
  'regular holiday': 'regular holiday',
  'double holiday': 'double holiday',
  'De minimis benefit': 'De minimis benefit',
  'Other non-taxable allowance': 'Ibang allowance na walang tax',
  'Bonus or incentive': 'Bonus o incentive',
  'Taxable allowance': 'Allowance na may tax',
  'Transportation allowance': 'Transportation allowance',
  'Representation allowance': 'Representation allowance',
  'Housing allowance': 'Housing allowance',
  'Cost of living allowance': 'Cost of living allowance',
  'Hazard pay': 'Hazard pay',
  Commission: 'Commission',
  'Other taxable pay': 'Iba pang kita na may tax',
  '13th month': '13th month',
  'Off-cycle': 'Off-cycle',
  '13th month of {{year}}': '13th month ng {{year}}',
  'Pay for time': 'Bayad sa oras',
  Allowances: 'Mga allowance',
  'Other pay': 'Iba pang kita',
  'Statutory contributions': 'Mga contribution sa gobyerno',
  Tax: 'Tax',
  Deductions: 'Mga kaltas',
  Reimbursements: 'Mga reimbursement',
  'Basic pay': 'Basic pay',
  'Unworked regular holidays': 'Regular holiday na hindi pinasukan',
  'Premium pay': 'Premium pay',
  'Non-taxable allowances': 'Mga allowance na walang tax',
  'Incentives and commissions': 'Mga incentive at commission',
  Bonuses: 'Mga bonus',
  'Service charge': 'Service charge',
  Adjustments: 'Mga adjustment',
  '13th month pay': '13th month pay',
  'Converted leave': 'Leave na ginawang cash',
  'Separation pay': 'Separation pay',
  'Retirement pay': 'Retirement pay',
  'Ex gratia pay': 'Ex gratia pay',
  'SSS maternity benefit': 'SSS maternity benefit',
  'Maternity top-up': 'Maternity top-up',
  'SSS sickness benefit': 'SSS sickness benefit',
  SSS: 'SSS',
  PhilHealth: 'PhilHealth',
  'Pag-IBIG': 'Pag-IBIG',
  'Withholding tax': 'Withholding tax',
  'Company loans': 'Mga loan sa kumpanya',
  'SSS loans': 'Mga SSS loan',
  'Pag-IBIG loans': 'Mga Pag-IBIG loan',
  'Standing deductions': 'Mga regular na kaltas',
  'Union dues': 'Union dues',
  'Extra Pag-IBIG savings': 'Dagdag na ipon sa Pag-IBIG',
  'Pag-IBIG MP2 savings': 'Ipon sa Pag-IBIG MP2',
  Lateness: 'Late',
  'Long breaks': 'Sobrang break',
  Absence: 'Absent',
  'Missing punches': 'Kulang na punch',
  'Time not yet clocked out': 'Oras na wala pang clock-out',
  'Unpaid leave': 'Leave na walang bayad',
  'Maternity leave': 'Maternity leave',
  'Work suspension': 'Suspended na pasok',
  '{{count}} month': '{{count, na}} buwan',
  '{{count}} months': '{{count, na}} buwan',
  '{{first}} and {{second}}': '{{first}} at {{second}}',
  'overtime, {{day}}': 'overtime, {{day}}',
  'rest day': 'rest day',
  '{{day}} on a rest day': '{{day}} na rest day rin',
  '{{name}}, corrected': '{{name}}, itinama',
  'on {{dayPercent}}%': 'sa {{dayPercent}}%',
  'at {{dayPercent}}%': 'sa {{dayPercent}}%',
  'Piece work': 'Kita sa piraso',
  'Top-up to the minimum wage': 'Dagdag para umabot sa minimum wage',
  'Top-up to the agreed rate': 'Dagdag para umabot sa napagkasunduang rate',
  'from {{date}}': 'mula {{date}}',
  '{{name}}, adjustment for {{dates}}': '{{name}}, adjustment para sa {{dates}}',
  '{{leaveType}}, converted': '{{leaveType}}, ginawang cash',
  'Adjustment for {{dates}}': 'Adjustment para sa {{dates}}',
  'Adjustment: {{reason}}': 'Adjustment: {{reason}}',
  'Overpayment carried over': 'Natirang sobrang bayad',
  'Overpayment left for later payslips': 'Sobrang bayad na sa susunod na babawiin',
  'Tax refund': 'Tax refund',
  '{{fund}}, employer’s share': '{{fund}}, parte ng employer',
  'Employees’ Compensation': 'Employees’ Compensation',
  'Employee’s shares advanced': 'Inabonong parte ng empleyado',
  'Employee’s shares kept from the maternity top-up': 'Parte ng empleyado na ikinaltas sa maternity top-up',
  'Workdays from {{date}} are paid ahead, as scheduled. The next payslip settles what really happened.':
    'Nauna nang binayaran ang pasok mula {{date}}, ayon sa schedule. Itatama ito sa susunod na payslip ayon sa totoong nangyari.',
  '{{price}} a day of {{duration}}': '{{price}} kada araw na {{duration}}',
  'None before, now {{now}}': 'Wala dati, {{now}} na ngayon',
  'Was {{before}}, now none': '{{before}} dati, wala na ngayon',
  'Was {{before}}, now {{now}}': '{{before}} dati, {{now}} na ngayon',
  'The same as the last payslip': 'Kapareho ng huling payslip',
  '{{amount}} more than the last payslip': 'Mas mataas nang {{amount}} kaysa sa huling payslip',
  '{{amount}} less than the last payslip': 'Mas mababa nang {{amount}} kaysa sa huling payslip',
  'Not shown, since it includes pay from another pay group. The employee’s own copy has it.':
    'Hindi ipinapakita, dahil may kasamang sahod mula sa ibang pay group. Nasa sariling kopya ito ng empleyado.',
  'Already left out of basic pay:': 'Nabawas na sa basic pay:',
  Earnings: 'Kita',
  'Contributions and tax': 'Mga contribution at tax',
  Totals: 'Kabuuan',
  'What changed since {{dates}}': 'Ang nagbago mula {{dates}}',
  Gross: 'Kabuuang kita',
  Taxable: 'May tax',
  'Loan balances after this pay': 'Natitirang utang pagkatapos ng sahod na ito',
  'Employee no.': 'Employee no.',
  Payday: 'Araw ng sahod',
  Rate: 'Rate',
  'Payslip: {{kind}}': 'Payslip: {{kind}}',
  'Net pay, on hold': 'Maiuuwing sahod, naka-hold',

  // What each line of a payslip is
  'This pay was too small to cover another {{amount}}.': 'May {{amount}} pa na hindi kinaya ng sahod na ito.',
  'This is one cutoff’s part of {{amount}} a month.': 'Parte ito ngayong cutoff ng {{amount}} kada buwan.',
  'It is {{amount}} for the month, and {{earlier}} was already taken.':
    '{{amount}} ito sa buong buwan, at naikaltas na ang {{earlier}}.',
  'Too much was taken earlier this month, so this comes back to you.':
    'Sobra ang naikaltas ngayong buwan, kaya ibinabalik ito sa iyo.',
  'Your maternity top-up already paid {{amount}}.': 'Naikaltas na sa maternity top-up mo ang {{amount}}.',
  'Too much income tax was taken earlier this year, so this comes back to you.':
    'Sobra ang naikaltas na income tax ngayong taon, kaya ibinabalik ito sa iyo.',
  'No income tax this time, because enough was taken earlier this year.':
    'Walang income tax ngayon, dahil sapat na ang naikaltas ngayong taon.',
  'No income tax, because this pay is within what is tax-free.':
    'Walang income tax, dahil pasok ang sahod na ito sa halagang walang tax.',
  'No income tax is due on this pay.': 'Walang income tax sa sahod na ito.',
  'The rest of your income tax for {{year}}, sent to the BIR for you.':
    'Ang natitirang income tax mo para sa {{year}}, na ibinabayad sa BIR para sa iyo.',
  'Income tax on your average pay this year, sent to the BIR for you.':
    'Income tax ayon sa average na sahod mo ngayong taon, na ibinabayad sa BIR para sa iyo.',
  'Income tax on {{amount}} of this pay, sent to the BIR for you.':
    'Income tax sa {{amount}} ng sahod na ito, na ibinabayad sa BIR para sa iyo.',
  'Income tax, sent to the BIR for you.': 'Income tax, na ibinabayad sa BIR para sa iyo.',
  'This pay is too small for all of it, so {{amount}} is still due.':
    'Hindi kaya ng sahod na ito ang lahat, kaya may kulang pang {{amount}}.',
  'This is your final pay, so all that you still owe is taken.':
    'Final pay mo na ito, kaya ikinakaltas ang buong natitirang utang.',
  'It includes {{amount}} that earlier payslips didn’t take.': 'Kasama rito ang {{amount}} na hindi naikaltas dati.',
  'This is all that was left to pay.': 'Ito na lang ang natitirang babayaran.',
  'Sent to SSS, for your pension and benefits.': 'Hulog mo sa SSS, para sa pension at mga benepisyo mo.',
  'Sent to PhilHealth, which helps with hospital bills.': 'Hulog mo sa PhilHealth, na tumutulong sa gastos sa ospital.',
  'Sent to Pag-IBIG, for your savings and housing loans.': 'Hulog mo sa Pag-IBIG, para sa ipon at housing loan.',
  'What you chose to add to your Pag-IBIG savings.': 'Ang pinili mong idagdag sa ipon mo sa Pag-IBIG.',
  'What you chose to save in Pag-IBIG MP2.': 'Ang pinili mong ipunin sa Pag-IBIG MP2.',
  'A payment on what you borrowed from the company.': 'Hulog sa hiniram mo sa kumpanya.',
  'A payment on your SSS loan, sent to SSS for you.': 'Hulog sa SSS loan mo, na ibinabayad sa SSS para sa iyo.',
  'A payment on your Pag-IBIG loan, sent to Pag-IBIG for you.':
    'Hulog sa Pag-IBIG loan mo, na ibinabayad sa Pag-IBIG para sa iyo.',
  'A regular deduction that HR set up.': 'Regular na kaltas na inilagay ng HR.',
  'Your dues to the union.': 'Ang butaw mo sa unyon.',
  'You already got {{amount}} of it.': 'Natanggap mo na ang {{amount}} nito.',
  'This pay is too small for all of it, so {{amount}} waits for a later payslip.':
    'Hindi kaya ng sahod na ito ang lahat, kaya sa susunod na payslip na ang {{amount}}.',
  'Earlier pay was corrected, and you are owed this much more.':
    'Itinama ang naunang sahod mo, at ito ang kulang sa iyo.',
  'Earlier pay was corrected, and its total stays the same.':
    'Itinama ang naunang sahod mo, at pareho pa rin ang kabuuan.',
  'Earlier pay was corrected, and what was paid too much is taken back.':
    'Itinama ang naunang sahod mo, at binabawi ang sobrang naibayad.',
  'This pay is too small to take back all that was overpaid, so this much waits for a later payslip.':
    'Hindi kaya ng sahod na ito na bawiin ang lahat ng sobra, kaya sa susunod na payslip na ang halagang ito.',
  'The rest of an earlier overpayment is taken back.': 'Binabawi ang natitira sa sobrang naibayad dati.',
  'HR added this to correct your pay.': 'Idinagdag ito ng HR para itama ang sahod mo.',
  'HR took this off to correct your pay.': 'Ibinawas ito ng HR para itama ang sahod mo.',
  'An earlier payslip left this out, so it is paid now.':
    'Hindi ito naisama sa naunang payslip, kaya ngayon ito ibinibigay.',
  'The company gives {{amount}} each cutoff.': 'Nagbibigay ang kumpanya ng {{amount}} kada cutoff.',
  'The company gives {{amount}} each month.': 'Nagbibigay ang kumpanya ng {{amount}} kada buwan.',
  'This cutoff’s part of the {{amount}} that the company gives each month.':
    'Ang parte ngayong cutoff ng {{amount}} na bigay ng kumpanya kada buwan.',
  'You get it for {{days}} of {{allDays}} days.': 'Makukuha mo ito para sa {{days}} sa {{allDays, na}} araw.',
  'You get it for {{paid}} of the {{scheduled}} scheduled.':
    'Makukuha mo ito para sa {{paid}} mula sa {{scheduled}} na nasa schedule.',
  'You get {{price}} a day, for {{time}}.': 'May {{price}} ka kada araw, para sa {{time}}.',
  'You get {{price}} an hour, for {{time}}.': 'May {{price}} ka kada oras, para sa {{time}}.',
  'You get {{price}} for each, and HR counted {{quantity}}.':
    'May {{price}} ka sa bawat isa, at {{quantity}} ang bilang ng HR.',
  'HR entered this amount for you.': 'HR ang naglagay ng halagang ito para sa iyo.',
  'HR set the amount.': 'HR ang nagtakda ng halaga.',
  'It is one month’s pay, the least that the law allows.':
    'Isang buwang sahod ito, ang pinakamababang puwede sa batas.',
  'It is {{amount}} for your {{count}} year of service.': '{{amount}} ito para sa {{count, na}} taon mo ng serbisyo.',
  'It is {{amount}} for each of your {{count}} years of service.':
    '{{amount}} ito sa bawat isa sa {{count, na}} taon mo ng serbisyo.',
  'Your basic pay for the year, divided by 12.': 'Ang basic pay mo sa buong taon, hinati sa 12.',
  'The {{amount}} of basic pay that you should earn by the end of {{year}}, divided by 12.':
    'Ang {{amount}} na basic pay na inaasahang kikitain mo hanggang matapos ang {{year}}, hinati sa 12.',
  'The {{amount}} of basic pay that you earned in {{year}}, divided by 12.':
    'Ang {{amount}} na basic pay na kinita mo sa {{year}}, hinati sa 12.',
  'An allowance that you get every cutoff.': 'Allowance na natatanggap mo kada cutoff.',
  'An allowance from the company.': 'Allowance mula sa kumpanya.',
  'Extra pay that you get every cutoff.': 'Dagdag na bayad na natatanggap mo kada cutoff.',
  'Extra pay from the company.': 'Dagdag na bayad mula sa kumpanya.',
  'A bonus that you get every cutoff.': 'Bonus na natatanggap mo kada cutoff.',
  'A bonus from the company.': 'Bonus mula sa kumpanya.',
  'The company pays back what you spent for work.': 'Ibinabalik ng kumpanya ang ginastos mo para sa trabaho.',
  'Your share of the {{amount}} that customers paid as service charge, for your {{time}} of work there.':
    'Ang parte mo sa {{amount}} na service charge ng mga customer, para sa {{time}} na ipinasok mo roon.',
  'Leave that you didn’t use is paid in cash: {{days}} at {{price}} a day.':
    'Binabayaran nang cash ang leave na hindi mo nagamit: {{days}} sa {{price}} kada araw.',
  'Paid because your job has ended.': 'Bayad dahil natapos na ang trabaho mo.',
  'Paid because you have retired.': 'Bayad dahil nagretiro ka na.',
  'A parting gift from the company, beyond what the law asks.': 'Pabaon mula sa kumpanya, bukod sa hinihingi ng batas.',
  'Your maternity benefit from SSS, which the company pays ahead.':
    'Ang maternity benefit mo mula sa SSS, na inaabonohan muna ng kumpanya.',
  'Your sickness benefit from SSS, which the company pays ahead.':
    'Ang sickness benefit mo mula sa SSS, na inaabonohan muna ng kumpanya.',
  'The company adds this to the SSS benefit, so that you get full pay on maternity leave.':
    'Idinadagdag ito ng kumpanya sa SSS benefit, para buo ang sahod mo habang naka-maternity leave.',
  'The SSS benefit already covers your full pay, so there is nothing to add.':
    'Sakop na ng SSS benefit ang buong sahod mo, kaya wala nang idadagdag.',
  '{{time}} at {{price}} an hour': '{{time}} sa {{price}} kada oras',
  '{{time}} at {{price}} a day': '{{time}} sa {{price}} kada araw',
  'You worked {{time}}.': 'Pumasok ka nang {{time}}.',
  'Your hours of work add up to {{time}}.': 'Umabot ang ipinasok mo sa {{time}}.',
  'You get paid leave for {{time}}.': 'May bayad ang leave mo: {{time}}.',
  'You are paid for {{time}} when work was suspended.': 'May bayad ang {{time}} na suspended ang pasok.',
  'Your salary of {{salary}} a month.': 'Ang suweldo mong {{salary}} kada buwan.',
  'Half of your salary of {{salary}} a month.': 'Kalahati ng suweldo mong {{salary}} kada buwan.',
  'One week of your salary of {{salary}} a month.': 'Isang linggo ng suweldo mong {{salary}} kada buwan.',
  'Your salary changed in this cutoff, so some days have the old one and some the new.':
    'Nagbago ang suweldo mo ngayong cutoff, kaya may mga araw sa dati at may mga araw sa bago.',
  'Your salary of {{salary}} a month, for {{days}} of this cutoff’s {{allDays}} days.':
    'Ang suweldo mong {{salary}} kada buwan, para sa {{days}} sa {{allDays, na}} araw ng cutoff.',
  'You were employed for part of this cutoff: {{time}}.':
    'Parte lang ng cutoff na ito ang sakop ng trabaho mo: {{time}}.',
  'You missed much of this cutoff, so you are paid by the day: {{time}}.':
    'Marami kang hindi naipasok ngayong cutoff, kaya kada araw ang bayad: {{time}}.',
  'You missed much of this cutoff, so you get half of its salary.':
    'Marami kang hindi naipasok ngayong cutoff, kaya kalahati ng suweldo nito ang makukuha mo.',
  'No work or paid leave is counted in this cutoff, so only regular holidays are paid.':
    'Walang nabilang na pasok o leave na may bayad ngayong cutoff, kaya regular holiday lang ang may bayad.',
  'Unpaid time takes {{amount}} off it.': 'Bawas ang {{amount}} para sa oras na walang bayad.',
  'Longer days add {{amount}}.': 'Dagdag ang {{amount}} para sa mas mahahabang araw.',
  '{{count}} piece at {{price}}': '{{count, na}} piraso sa {{price}}',
  '{{count}} pieces at {{price}} each': '{{count, na}} piraso sa {{price}} bawat isa',
  'You finished {{pieces}}.': 'Nakatapos ka ng {{pieces}}.',
  'Those of overtime and rest days are paid on their own lines.':
    'Nasa ibang linya ang bayad sa mga ginawa sa overtime at rest day.',
  'On {{days}} your pieces came to less than the minimum wage, so the company adds the rest.':
    'May {{days}} na kulang sa minimum wage ang kita mo sa piraso, kaya pinunan ito ng kumpanya.',
  'On {{days}} your pieces came to less than your agreed rate, so the company adds the rest.':
    'May {{days}} na kulang sa napagkasunduang rate ang kita mo sa piraso, kaya pinunan ito ng kumpanya.',
  'No work or paid leave is counted in this cutoff.': 'Walang nabilang na pasok o leave na may bayad ngayong cutoff.',
  'A regular holiday is paid even if you don’t work: {{time}}.':
    'May bayad ang regular holiday kahit hindi ka pumasok: {{time}}.',
  'The hours that you did work are paid on other lines.': 'Nasa ibang linya ang bayad sa mga oras na ipinasok mo.',
  'While you get the SSS sickness benefit, a regular holiday pays {{percent}}% of a day.':
    'Habang may SSS sickness benefit ka, {{percent}}% ng isang araw ang bayad sa regular holiday.',
  'You worked on your rest day: {{time}}.': 'Pumasok ka sa rest day mo: {{time}}.',
  'You worked on a holiday and on your rest day: {{time}}.': 'Pumasok ka sa holiday at sa rest day mo: {{time}}.',
  'Extra for working on a holiday, on top of basic pay: {{time}}.':
    'Dagdag sa basic pay dahil pumasok ka sa holiday: {{time}}.',
  'You worked overtime: {{time}}.': 'Nag-overtime ka: {{time}}.',
  'Extra for working at night: {{time}}.': 'Dagdag dahil sa trabaho sa gabi: {{time}}.',

  // How each line was worked out
  'with at least {{night}} of night work or {{overtime}} of overtime':
    'may {{night}} pataas na trabaho sa gabi o {{overtime}} pataas na overtime',
  'with at least {{night}} of night work': 'may {{night}} pataas na trabaho sa gabi',
  'with at least {{overtime}} of overtime': 'may {{overtime}} pataas na overtime',
  '{{heading}}, on days {{condition}}': '{{heading}}, sa mga araw na {{condition}}',
  '{{time}} of pay a year, for {{count}} year of service ({{dates}})':
    'Sahod na {{time}} kada taon, para sa {{count, na}} taon ng serbisyo ({{dates}})',
  '{{time}} of pay a year, for {{count}} years of service ({{dates}})':
    'Sahod na {{time}} kada taon, para sa {{count, na}} taon ng serbisyo ({{dates}})',
  'In all': 'Lahat-lahat',
  'In all, added before rounding': 'Lahat-lahat, pinagsama bago i-round',
  'Less what this pay can’t cover': 'Bawas ang hindi kaya ng sahod na ito',
  'Worked out with pay from a pay group that you don’t look after':
    'Kinuwenta kasama ang sahod mula sa pay group na hindi mo hawak',
  Worked: 'Trabaho',
  'Paid leave': 'Leave na may bayad',
  'Paid suspension': 'Suspended na pasok na may bayad',
  'No work or paid leave': 'Walang pasok o leave na may bayad',
  'Not worked': 'Hindi pinasukan',
  'Less time worked': 'Bawas ang oras na ipinasok',
  'Salary for the cutoff': 'Suweldo para sa cutoff',
  'Salary for {{days}} of {{allDays}} days': 'Suweldo para sa {{days}} sa {{allDays, na}} araw',
  'Days employed': 'Mga araw na empleyado',
  'Less {{unpaidTime}}': 'Bawas ang {{unpaidTime}}',
  'Less lateness and undertime': 'Bawas ang late at undertime',
  'Time paid at the daily rate, which is more than the salary less time missed':
    'Oras na may bayad sa daily rate, na mas malaki kaysa sa suweldong binawasan ng hindi ipinasok',
  'Half the salary, which the time paid is worth at the daily rate':
    'Kalahati ng suweldo, na inaabot ng oras na may bayad sa daily rate',
  'Regular holidays, with no work or paid leave': 'Mga regular holiday, dahil walang pasok o leave na may bayad',
  'Worked beyond the usual day': 'Trabahong lampas sa karaniwang araw',
  'Every cutoff from {{date}}': 'Kada cutoff mula {{date}}',
  'Once, for {{date}}': 'Isang beses lang, para sa {{date}}',
  'The part within its tax-free limit, and the part above it':
    'Ang parteng pasok sa limit na walang tax, at ang lampas dito',
  'For tax, unused sick leave counts with the 13th month and bonuses':
    'Sa tax, kasama ng 13th month at mga bonus ang hindi nagamit na sick leave',
  Unused: 'Hindi nagamit',
  'A month’s amount, for one of its {{cutoffs}} cutoffs': 'Halaga kada buwan, hinati sa {{cutoffs, na}} cutoff',
  'For {{days}} of {{allDays}} days': 'Para sa {{days}} sa {{allDays, na}} araw',
  'For the time paid, out of the time scheduled': 'Para sa oras na may bayad, mula sa lahat ng oras sa schedule',
  'Days worked or paid': 'Mga araw na pinasukan o may bayad',
  'Days worked': 'Mga araw na pinasukan',
  'Time worked': 'Oras ng trabaho',
  'Not earned, since {{date}} was an absence, unpaid leave or short of a punch':
    'Hindi nakuha, dahil may absent, leave na walang bayad o kulang na punch noong {{date}}',
  'Not earned, since the totals of time have an absence or unpaid leave':
    'Hindi nakuha, dahil may absent o leave na walang bayad sa total ng oras',
  'Not earned, with {{late}} of lateness against a limit of under {{limit}}':
    'Hindi nakuha, dahil {{late}} ang late at dapat wala pang {{limit}}',
  'Not earned, with {{late}} of lateness': 'Hindi nakuha, dahil {{late}} ang late',
  'Tax-free, as the minimum wage is': 'Walang tax, gaya ng minimum wage',
  'Tax-free on minimum-wage days, and taxable on the others':
    'Walang tax sa mga araw na minimum wage, at may tax sa iba',
  'Less what this month’s final pay already settled': 'Bawas ang naibayad na sa final pay ngayong buwan',
  'Due for those days, as corrected': 'Ang para sa mga araw na iyon, matapos itama',
  'Less the pieces of overtime and rest days, which those lines pay':
    'Bawas ang mga piraso sa overtime at rest day, na nasa sarili nilang linya',
  'Time worked on {{date}}, less its pieces': 'Oras ng trabaho noong {{date}}, bawas ang kita sa piraso',
  'A day’s pieces on average, over the last {{time}} worked before {{date}}':
    'Average na kita sa piraso kada araw, sa huling {{time}} ng pasok bago ang {{date}}',
  'What was collected, shared by the days that each person worked there':
    'Ang nakolekta, hinati ayon sa araw na ipinasok doon ng bawat isa',
  'What was collected, shared by the hours that each person worked there':
    'Ang nakolekta, hinati ayon sa oras na ipinasok doon ng bawat isa',
  'The share, as corrected': 'Ang parte, matapos itama',
  'Leaving out the rules that changed after that payslip':
    'Hindi kasama ang mga patakarang nabago pagkatapos ng payslip na iyon',
  '{{line}} as corrected, less what was paid': '{{line}} matapos itama, bawas ang naibayad na',
  '{{line}} not paid before': '{{line}} na hindi naibayad dati',
  'Left from the last payslip': 'Natira mula sa huling payslip',
  'What this pay can’t cover waits for a later payslip': 'Sa susunod na payslip na ang hindi kaya ng sahod na ito',
  'Basic pay so far, and for the rest of the year if no day is missed':
    'Basic pay hanggang ngayon, at sa natitirang bahagi ng taon kung walang absent',
  'All basic pay in {{year}}, divided by 12': 'Lahat ng basic pay sa {{year}}, hinati sa 12',
  'Less what was already paid': 'Bawas ang naibayad na',
  'A month’s pay': 'Sahod sa isang buwan',
  'A month’s pay with regular allowances': 'Sahod sa isang buwan, kasama ang mga regular na allowance',
  'Half a month': 'kalahating buwan',
  'Raised to one month’s pay, the least that is due': 'Itinaas sa isang buwang sahod, ang pinakamababang puwede',
  'Set by HR in its place': 'Ang halagang ipinalit ng HR',
  'The tax-free part, and the taxed part': 'Ang parteng walang tax, at ang may tax',
  'Due now that the separation is corrected': 'Ang dapat, ngayong naitama na ang pag-alis sa trabaho',
  'The pay that SSS counts for the best months: {{months}}':
    'Ang sahod na binibilang ng SSS sa pinakamatataas na buwan: {{months}}',
  'For {{time}}': 'Para sa {{time}}',
  'Regular holidays while on the SSS sickness benefit': 'Mga regular holiday habang may SSS sickness benefit',
  'What this pay can’t cover of the correction': 'Ang parte ng correction na hindi kaya ng sahod na ito',
  'Paid ahead for SSS, for {{dates}}': 'Inabonohan muna para sa SSS, para sa {{dates}}',
  'Full pay': 'Buong sahod',
  'Less contributions for that time': 'Bawas ang mga contribution para sa panahong iyon',
  'Less the SSS benefit': 'Bawas ang SSS benefit',
  'The SSS benefit is larger than that, and is paid whole': 'Mas malaki roon ang SSS benefit, at buo itong ibinibigay',
  'The month’s pay': 'Sahod sa buong buwan',
  'The month’s pay, if it goes on like this': 'Sahod sa buong buwan, kung ganito rin sa susunod',
  'On call, so the month’s basic pay is the monthly rate': 'On call, kaya ang basic pay sa buwan ang monthly rate',
  'On call, so the monthly rate is the month’s basic pay, if it goes on like this':
    'On call, kaya ang monthly rate ay ang basic pay sa buwan, kung ganito rin sa susunod',
  'Exempt for this month': 'Exempt ngayong buwan',
  'Only the company pays for this month': 'Kumpanya lang ang magbabayad ngayong buwan',
  'Only the company pays, under {{source}}': 'Kumpanya lang ang magbabayad, ayon sa {{source}}',
  'The month’s savings': 'Ipon para sa buwan',
  'Due on a month with no pay': 'Hulog sa buwang walang sahod',
  'A month’s share by the SSS table, for pay under {{amount}}':
    'Hulog kada buwan ayon sa table ng SSS, para sa sahod na wala pang {{amount}}',
  'A month’s share by the SSS table, for pay from {{amount}}':
    'Hulog kada buwan ayon sa table ng SSS, para sa sahod mula {{amount}}',
  'A month of PhilHealth, by the monthly rate': 'Isang buwang PhilHealth, ayon sa monthly rate',
  'A month of PhilHealth, on the lowest pay that it counts':
    'Isang buwang PhilHealth, sa pinakamababang sahod na binibilang nito',
  'A month of PhilHealth, on the highest pay that it counts':
    'Isang buwang PhilHealth, sa pinakamataas na sahod na binibilang nito',
  'Less the half that the company pays': 'Bawas ang kalahating sagot ng kumpanya',
  'A month’s share, on that pay': 'Hulog kada buwan, sa sahod na iyon',
  'A month’s share, on the highest pay that Pag-IBIG counts':
    'Hulog kada buwan, sa pinakamataas na sahod na binibilang ng Pag-IBIG',
  'The part that is due by cutoff {{cutoff}} of the month’s {{cutoffs}}':
    'Ang parteng dapat bayad na sa ika-{{cutoff}} sa {{cutoffs, na}} cutoff ng buwan',
  'Less what was taken earlier this month': 'Bawas ang naikaltas na ngayong buwan',
  'Less what was kept from the maternity top-up': 'Bawas ang naikaltas na sa maternity top-up',
  'Pay that counts for tax, after contributions and tax-free pay':
    'Sahod na may tax, bawas na ang mga contribution at ang walang tax',
  'Usual pay, which sets the tax rate, plus extras such as overtime':
    'Karaniwang sahod, na basehan ng tax rate, dagdag ang extra gaya ng overtime',
  'Pay that counts for tax in {{year}}, earlier and now': 'Sahod na may tax sa {{year}}, ang dati at ang ngayon',
  'Pay that counts for tax, on an average payday this year': 'Average na sahod na may tax kada sahuran ngayong taon',
  'No tax on pay under {{amount}}': 'Walang tax sa sahod na wala pang {{amount}}',
  'Tax by the BIR’s table, for pay from {{amount}}': 'Tax ayon sa table ng BIR, para sa sahod mula {{amount}}',
  'That tax, for the {{count}} payday so far this year': 'Ang tax na iyon, para sa {{count, na}} sahuran ngayong taon',
  'That tax, for the {{count}} paydays so far this year': 'Ang tax na iyon, para sa {{count, na}} sahuran ngayong taon',
  'Less the tax already taken this year': 'Bawas ang tax na naikaltas na ngayong taon',
  'Tax still due on earlier pay after a change of employer, on the {{count}} payday left this year':
    'Kulang pang tax sa dating sahod dahil lumipat ng employer, sa natitirang {{count, na}} sahuran ngayong taon',
  'Tax still due on earlier pay after a change of employer, shared by the {{count}} paydays left this year':
    'Kulang pang tax sa dating sahod dahil lumipat ng employer, hinati sa natitirang {{count, na}} sahuran ngayong taon',
  'Less what later paydays will take': 'Bawas ang ikakaltas sa mga susunod na sahod',
  'Any refund waits for the year’s end': 'Sa dulo ng taon ibabalik kung may sobra',
  'This cutoff’s instalment': 'Hulog ngayong cutoff',
  'The balance, due on leaving': 'Ang natitirang utang, na kailangang bayaran sa pag-alis',
  'With what was not taken before': 'Dagdag ang hindi naikaltas dati',
  'Only what is still owed': 'Ang natitirang utang lang',
  'Less what is spread over later payslips': 'Bawas ang hahatiin sa mga susunod na payslip',
  'Less what this pay can’t cover, which waits for a later payslip':
    'Bawas ang hindi kaya ng sahod na ito, na sa susunod na payslip na',

  // The rules behind each line
  '{{source}}, applied from {{date}}': '{{source}}, gamit mula {{date}}',
  '{{source}}, applied to your group from {{date}}': '{{source}}, gamit sa grupo mo mula {{date}}',
  '{{name}} on {{date}} is a holiday for your group': 'Holiday sa grupo mo ang {{name}} sa {{date}}',
  '{{name}} is moved from {{from}} to {{to}} for your group':
    'Para sa grupo mo, inilipat ang {{name}} mula {{from}} sa {{to}}',
  'A pay item of the company’s, on the terms that it had each day':
    'Bigay ng kumpanya, ayon sa patakaran nito sa bawat araw',
  'RA 9679. Voluntary, so taken after tax, under RMC 27-2011':
    'RA 9679. Kusang-loob ito, kaya ikinakaltas pagkatapos ng tax, ayon sa RMC 27-2011',
  'Labor Code Art. 113. Taken oldest first, and never beyond net pay':
    'Labor Code Art. 113. Inuuna ang pinakaluma, at hindi lalampas sa maiuuwing sahod',
  'Regular time on days that aren’t rest days, and paid leave, at the rate in force on each day':
    'Regular na oras sa mga araw na hindi rest day, at leave na may bayad, sa rate ng bawat araw',
  'Labor Code Art. 94. Owed after a workday with a punch or paid leave':
    'Labor Code Art. 94. May bayad kung pumasok o naka-leave na may bayad sa huling araw ng pasok bago nito',
  'RA 11360 and DOLE Order 242-24. All of it is shared among those who are not managers':
    'RA 11360 at DOLE Order 242-24. Hinahati nang buo sa lahat ng hindi manager',
  'A posted payslip never changes, so a correction is made on a later one':
    'Hindi na binabago ang na-post na payslip, kaya sa susunod inilalagay ang correction',
  'Given beyond what the law asks, and so taxable': 'Higit ito sa hinihingi ng batas, kaya may tax',
  'RA 11210, from 11 Mar 2019. Tax-free under RMC 105-2019':
    'RA 11210, mula 11 Mar 2019. Walang tax ayon sa RMC 105-2019',
  'RA 11210, from 11 Mar 2019, and DOLE Advisory 01-2019. Tax-free under RMC 105-2019':
    'RA 11210, mula 11 Mar 2019, at DOLE Advisory 01-2019. Walang tax ayon sa RMC 105-2019',
  'RA 11199, section 14. It is not taxed, and nothing is deducted from it':
    'RA 11199, section 14. Wala itong tax o anumang kaltas',
  'A business cost that is paid back is not pay, so it bears no tax or contributions':
    'Hindi sahod ang ibinalik na gastos sa trabaho, kaya wala itong tax o contribution',
  'Labor Code Art. 113. Taken before tax, under RMC 27-2011':
    'Labor Code Art. 113. Ikinakaltas bago ang tax, ayon sa RMC 27-2011',
  'Labor Code Arts. 298 and 299. Tax-free where the cause is beyond the employee’s control':
    'Labor Code Arts. 298 at 299. Walang tax kung hindi kagustuhan ng empleyado ang dahilan',
  'RA 7641, and RA 4917 for an approved plan. Tax-free once':
    'RA 7641, at RA 4917 para sa approved na plan. Isang beses lang na walang tax',
};

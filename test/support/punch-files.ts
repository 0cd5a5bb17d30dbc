import { readPunches } from '@/server/features/imports/read-punches';
import { Findings } from '@/server/rules/imports/findings';
import { importChoices } from '@/shared/api/imports';
import { groupBy } from '@/shared/collections';
import { withCompanyOffset } from '@/shared/company-time';

/** Reads files by their names, and gives a line for each person and date: `7 06-15 07:52in 17:01out`. */
export async function readFiles(files, choices = {}) {
  const findings = new Findings();
  const named = Object.entries(files).map(([name, contents]) => ({ name, bytes: Buffer.from(contents) }));
  const { taps, layout } = await readPunches(named, importChoices.parse(choices), findings);
  const who = ({ terminalNo, employeeNo, name }) => terminalNo ?? (employeeNo ? `#${employeeNo}` : name);
  const byDay = groupBy(
    taps,
    ({ person, at }) => `${who(person)} ${withCompanyOffset(at).slice(0, 10).replace('2026-', '')}`,
  );
  const { problems, leftOut, decisions } = findings.inOrder();
  return {
    taps,
    layout,
    decisions,
    days: [...byDay].map(([day, own]) =>
      [day, ...own.map(({ at, pressed }) => withCompanyOffset(at).slice(11, 16) + (pressed ?? ''))].join(' '),
    ),
    said: [...problems, ...leftOut].map(({ row, message }) => (row ? `${row}: ${message}` : message)),
  };
}

/** Imitations of the layouts that docs/imports.md lists, with made-up people, and the right reading of each. */
export const LAYOUTS = {
  'a terminal’s text whose headings are out of line': [
    'No\tMchn\tEnNo\t\tName\t\tMode\tIOMd\tDateTime\t\n001\t1\t00000041\t   \t1\t0\t2026/06/03  07:49\n002\t1\t00000041\t   \t1\t0\t2026/06/03  17:06',
    ['41 06-03 07:49 17:06'],
  ],
  'a terminal’s text with keys in words': [
    '# DeviceModel = A1\nNo\tTMNo\tEnNo\tName\tMode\tIn/Out\tDateTime\n1\t1\t5\tLia\tFP\tDutyOn\t2026-06-03 07:49:10\n2\t1\t5\tLia\tFP\tDutyOff\t2026-06-03 17:06:00',
    ['5 06-03 07:49in 17:06out'],
  ],
  'ZKTime’s taps': [
    `Department,Name,No.,Date/Time,Status,Location ID,ID Number,VerifyCode,CardNo
     STORE,Lia,5,16/06/2026 7:49 am,C/In,1,,FP,
     STORE,Lia,5,16/06/2026 5:06 pm,C/Out,1,,FP,`,
    ['5 06-16 07:49in 17:06out'],
  ],
  'ZKTime’s days, beside the schedule': [
    `Emp No.,AC-No.,No.,Name,Date,Timetable,On duty,Off duty,Clock In,Clock Out,Late,Must C/In,Work Time
     1,5,,Lia,06/16/2026,Day,08:00,17:00,08:10,17:06,00:10,True,07:50
     1,5,,Lia,06/17/2026,Day,08:00,17:00,,,,True,`,
    ['5 06-16 08:10in 17:06out'],
  ],
  'BioTime’s transactions': [
    `Transaction
     Employee ID,First Name,Department,Date,Time,Punch State,Work Code
     5,Lia,Store,2026-06-03,17:06,Check Out,0
     5,Lia,Store,2026-06-03,07:49,Check In,0`,
    ['#5 06-03 17:06out 07:49in'],
  ],
  'BioTime’s block for each person': [
    `"Employee ID: 5,First Name: Lia,Department: Store"
     Date,Weekday,First Punch In,Last Punch Out,Total Time
     2026-06-03,Wednesday,07:49,17:06,09:17
     "Employee ID: 6,First Name: Tomas,Department: Store"
     Date,Weekday,First Punch,Last Punch,Total Time
     2026-06-03,Wednesday,08:00,17:00,09:00`,
    ['#5 06-03 07:49in 17:06out', '#6 06-03 08:00in 17:00out'],
  ],
  'Hikvision’s records': [
    `Person ID,Name,Department,Time,Attendance Status,Attendance Check Point
     '0417,Lia Ramos,Store,6/16/2026 7:49,Check-in,Main_Door_Out
     '0417,Lia Ramos,Store,6/16/2026 12:00,None,Main_Door_Out
     '0417,Lia Ramos,Store,6/16/2026 17:06,Check-out,Main_Door_Out`,
    ['417 06-16 07:49in 12:00 17:06out'],
  ],
  'Jibble’s entries': [
    `Raw Time Entries
     Date,Full Name,Member Code,Entry Type,Time,Time (unrounded),Duration
     46176,Lia Ramos,E-5,In,7:50 AM,7:49 AM,9h 15m
     46176,Lia Ramos,E-5,Out,5:05 PM,5:06 PM,
     46176,Tomas Uy,,In,8:00 AM,8:00 AM,`,
    ['#E-5 06-03 07:50in 17:05out', 'Tomas Uy 06-03 08:00in'],
  ],
  'Sprout’s log': [
    'Employee,Date,Time,In/Out\n"Ramos, Lia",06/16/2026,09:58 PM,In\n"Ramos, Lia",06/17/2026,06:03 AM,Out',
    ['Ramos, Lia 06-16 21:58in', 'Ramos, Lia 06-17 06:03out'],
  ],
  'instants in another zone': [
    'user_id,timestamp\n5,2026-06-02T23:49:00.000Z\n5,2026-06-03T17:06:00+08:00',
    ['5 06-03 07:49 17:06'],
  ],
  'no headings': [
    '1,417,2026-06-03,07:49,IN\n2,52,2026-06-03,07:55,IN\n3,417,2026-06-03,17:06,OUT',
    ['417 06-03 07:49in 17:06out', '52 06-03 07:55in'],
  ],
  'a logbook with nights, words, a total and a signature': [
    `Employee #,Last Name,First Name,Date,Log In,Log Out,Hours
     301,Ramos,Lia,06/16/2026,21:58,6:03,8:00
     301,Ramos,Lia,06/18/2026,ABSENT,,
     302,Uy,Tomas,06/16/2026,RD,RD,
     302,Uy,Tomas,06/17/2026,0:00,0:00,
     302,Uy,Tomas,06/18/2026,755,1702,8:00
     TOTAL,,,,,16:00,16:00
     Prepared by:,Helen Go,,06/20/2026,,,`,
    ['#301 06-16 21:58in', '#301 06-17 06:03out', '#302 06-18 07:55in 17:02out'],
  ],
  'six times with no AM or PM, and a name written once': [
    `Cutoff: December 26 - January 10 2027
     No.,Name,Date,Morning,,Afternoon,,Overtime,
     ,,,In,Out,In,Out,In,Out
     1,Lia Ramos,Dec 28,7:49,12:01,12:55,5:02,6:00,9:00
     ,,4-Jan,,,1:00,5:00,,
     ,,Jan 5,8:00,12:00,,,,`,
    [
      'Lia Ramos 12-28 07:49in 12:01out 12:55in 17:02out 18:00in 21:00out',
      'Lia Ramos 2027-01-04 13:00in 17:00out',
      'Lia Ramos 2027-01-05 08:00in 12:00out',
    ],
  ],
  'a break after the out': [
    'Name,Date,Time In,Time Out,Break In,Break Out\nLia Ramos,2026-06-03,7:49 AM,5:06 PM,12:00 NN,1:00 PM',
    ['Lia Ramos 06-03 07:49in 12:00out 13:00in 17:06out'],
  ],
  'columns in reverse': ['Out,In,Date,Emp No\n17:06,7:49,2026-06-03,20 001', ['#20001 06-03 07:49in 17:06out']],
  'both ins before both outs': [
    'Name,Date,Time In,,Time Out,\n,,AM,PM,AM,PM\nLia Ramos,2026-06-03,7:49,1:00,12:00,5:06',
    ['Lia Ramos 06-03 07:49in 12:00out 13:00in 17:06out'],
  ],
  'one heading over all of a day’s taps': [
    'Name,Date,Punches,,,Hours\n1. Lia Ramos,2026-06-03,7:49,12:00,17:06,8:00',
    ['Lia Ramos 06-03 07:49 12:00 17:06'],
  ],
  'a page for each date': [
    `No.,Name,Time In,Signature,Time Out
     "June 3, 2026"
     1,Lia Ramos,7:49,,5:06
     2,Tomas Uy,,on leave until 2026-06-20,
     3,Ben Sy,8,,5
     Date:,4 June 2026
     1,Ben Sy,8:05,,5:00`,
    ['Lia Ramos 06-03 07:49in 17:06out', 'Ben Sy 06-03 08:00in 17:00out', 'Ben Sy 06-04 08:05in 17:00out'],
  ],
  'Form 48, in two copies': [
    `Civil Service Form No. 48,,,,,,,Civil Service Form No. 48
     LIA P. RAMOS,,,,,,,LIA P. RAMOS
     (Name),,,,,,,(Name)
     For the month of,June 2026,,,,,,For the month of,June 2026
     Regular days,8:00-12:00,,1:00-5:00,,,,Regular days,8:00-12:00,,1:00-5:00
     Day,A.M.,,P.M.,,Undertime,,Day,A.M.,,P.M.,,Undertime
     ,Arrival,Departure,Arrival,Departure,Hours,,,Arrival,Departure,Arrival,Departure,Hours
     5,7:49,12:01,12:55,05:06,,,5,7:49,12:01,12:55,05:06
     6,SATURDAY,,,,,,6,SATURDAY
     Total,,,,8:00,,,Total,,,,8:00
     I certify on my honor that the above is true`,
    ['LIA P. RAMOS 06-05 07:49in 12:01out 12:55in 17:06out'],
  ],
  'time cards side by side': [
    `,,,,,,Tabling date:2026-07-02 07:58:49
     Dept.,Store,Name,lia,,,Dept.,Store,Name,tomas
     Date,2026-05-26~2026-06-10,User ID,5,,,Date,2026-05-26~2026-06-10,User ID,6
     Date/Weekday,Before Noon,,After Noon,,,Date/Weekday,Before Noon,,After Noon,
     ,In,Out,In,Out,,,In,Out,In,Out
     29 Fr,07:49,,,17:06,,29 Fr,Absent,,,
     01 Mo,,,,,,01 Mo,08:00,12:00,12:50,17:00`,
    ['5 05-29 07:49in 17:06out', '6 06-01 08:00in 12:00out 12:50in 17:00out'],
  ],
  'time cards one under another': [
    `Pay Period,,,2026-06-01-2026-06-15
     Employee,,,Lia Ramos (5)
     Date,,IN,OUT,Work Time,Daily Total
     WED,06/03/2026,07:49,12:00,04:11,
     ,,13:00,17:06,04:06,08:17
     Total Hours,,,,,08:17
     Employee,,,Tomas Uy (6)
     Date,,IN,OUT,Work Time,Daily Total
     WED,06/03/2026,08:00,,,`,
    ['#5 06-03 07:49in 12:00out 13:00in 17:06out', '#6 06-03 08:00in'],
  ],
  'days across, with times run together': [
    `Att. Time,,2026-05-30 ~ 2026-06-02,,Tabulation,2026-07-01
     30,31,1,2
     ID:,,5,,Name:,"Ramos, Lia",Dept.:,Store
     07:4917:06,,,08:00
     ID:,,6,,Name:,,Dept.:,Store
     ID:,,8,,Name:,Ben Sy,Dept.:,Store
     ,,"06:02\n21:55\n",`,
    ['5 05-30 07:49 17:06', '5 06-02 08:00', '8 06-01 06:02 21:55'],
  ],
  'days across, with an in and an out under each': [
    `No.,Name,Jun 1 2026,,,Jun 2 2026,,,Total
     ,,In,Out,Hours,In,Out,Hours,
     1,Lia Ramos,7:49,17:06,8:00,RD,,,8:00
     2,Tomas Uy,,,,22:00,6:00,7:00,7:00`,
    ['Lia Ramos 06-01 07:49in 17:06out', 'Tomas Uy 06-02 22:00in', 'Tomas Uy 06-03 06:00out'],
  ],
  'days across, with a row of ins and a row of outs': [
    `"June 1-3, 2026"
     Name,,1,2,3
     Lia Ramos,IN,7:49,8:00,
     ,OUT,17:06,17:00,
     ,Late,0:00,0:10,
     Tomas Uy,IN,,,8:00
     ,OUT,,,17:00`,
    ['Lia Ramos 06-01 07:49in 17:06out', 'Lia Ramos 06-02 08:00in 17:00out', 'Tomas Uy 06-03 08:00in 17:00out'],
  ],
  'a logbook in Filipino, with each date written once': [
    `Petsa,Ngalan,Oras ng Pasok,Oras ng Uwi,Lagda
     "Lunes, Hunyo 15, 2026",Lia Ramos,7:30 n.u.,5:00 n.h.,
     ,Tomas Uy,10:00 ng gabi,6:00 ng umaga,
     "Hunyo 16, 2026",Lia Ramos,3 n.h.,12 n.g.,`,
    [
      'Lia Ramos 06-15 07:30in 17:00out',
      'Tomas Uy 06-15 22:00in',
      'Tomas Uy 06-16 06:00out',
      'Lia Ramos 06-16 15:00in',
      'Lia Ramos 06-17 00:00out',
    ],
  ],
  'a guard’s log': [
    'Name of guard,Date,Time in,Time out\nTomas Uy,16 JUN 26,1900H,0702 HRS',
    ['Tomas Uy 06-16 19:00in', 'Tomas Uy 06-17 07:02out'],
  ],
  'a web form’s answers': [
    'Timestamp,Complete Name,Time In or Time Out?\n2026/06/15 7:58:03 AM GMT+8,Lia,TIME IN\n2026/06/15 2:03:44 AM GMT-7,Lia,TIME OUT',
    ['Lia 06-15 07:58in 17:03out'],
  ],
  'a database’s table': [
    'EMPCODE|TRANDATE|TRANTIME|TRANTYPE\nE1|20260615|0758|IN\nE1|20260615|1702|OUT',
    ['#E1 06-15 07:58in 17:02out'],
  ],
  'one person’s log, with a name and no headings': [
    '12\t2026-06-15 07:58:01\t1\t0\tLia Ramos\tI\t0\t0\n12\t2026-06-15 17:01:00\t1\t1\tLia Ramos\tO\t0\t0',
    ['12 06-15 07:58in 17:01out'],
  ],
  'columns lined up with spaces': [
    `
     Emp No   Name         Date         Time In    Time Out

     301      RAMOS, LIA   06/15/2026   07:58 AM   05:02 PM
     302      UY, TOMAS    06/15/2026              05:00 PM`,
    ['#301 06-15 07:58in 17:02out', '#302 06-15 17:00out'],
  ],
  'a date beside each time': [
    'Name,Clock in date,Clock in time,Clock out date,Clock out time\nLia,2026-06-15,22:00,2026-06-16,06:00',
    ['Lia 06-16 06:00out', 'Lia 06-15 22:00in'],
  ],
  'times under Date In and Date Out': [
    'Emp ID,Date In,Date Out\n7,06/15/2026 07:58,06/15/2026 17:02',
    ['#7 06-15 07:58in 17:02out'],
  ],
  'names under an unknown heading, below a title': [
    'Tindahan ni Nena\nTindera,Date,In,Out\nLia,2026-06-15,8:00,17:00\nTomas,2026-06-15,9:00,18:00',
    ['Lia 06-15 08:00in 17:00out', 'Tomas 06-15 09:00in 18:00out'],
  ],
  'one person’s form with a column of other words': [
    'Name: Lia Ramos\nTask,Date,In,Out\nFence repair,2026-06-15,8:00,17:00',
    ['Lia Ramos 06-15 08:00in 17:00out'],
  ],
  'people across, in two blocks': [
    `Date,Amy Go,,William,
     ,In,Out,In,Out
     2026-06-15,1:00,10:00,8:00,5:00
     Date,Lia Ramos,,Tomas Uy,
     ,In,Out,In,Out
     2026-06-15,7:00,4:00,,`,
    ['Amy Go 06-15 13:00in 22:00out', 'Lia Ramos 06-15 07:00in 16:00out', 'William 06-15 08:00in 17:00out'],
  ],
  'weekdays across, under the week’s title': [
    'Week of June 18-24 2026\nName,Sat,,Mon,,Tue,\n,In,Out,In,Out,In,Out\nLia,7:00,16:00,7:05,18:00,,',
    ['Lia 06-20 07:00in 16:00out', 'Lia 06-22 07:05in 18:00out'],
  ],
  'days across, with an unknown heading, two stays and remarks': [
    'Kape Tayo\n15-17 June 2026\nBarista,15,16,17\nLia Ramos,8-12 1-5,8-7 OT,\nTomas Uy,,,8 to 5',
    [
      'Lia Ramos 06-15 08:00in 12:00out 13:00in 17:00out',
      'Lia Ramos 06-16 08:00in 19:00out',
      'Tomas Uy 06-17 08:00in 17:00out',
    ],
  ],
  'days across, with a row of statuses': [
    `Jun 15 2026 To Jun 17 2026
     Days,,15 M,16 T,17 W
     Emp. Code:,,5,Emp. Name:,Lia Ramos
     Status,,P,A,P
     InTime,,07:58,,08:10
     OutTime,,17:02,,17:00
     Total,,9:04,00:00,8:50`,
    ['#5 06-15 07:58in 17:02out', '#5 06-17 08:10in 17:00out'],
  ],
  'days across, typed as 8-5': [
    'Month: June 2026\nEmp No,Name,1,2,3,Days\n,,Mon,Tue,Wed,\n301,Lia Ramos,8-5,0.5,8:30am-6pm,2.5',
    ['#301 06-01 08:00in 17:00out', '#301 06-03 08:30in 18:00out'],
  ],
};

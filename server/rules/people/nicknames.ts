/** Common ones that are no part of the name that they stand for, with how that name begins. */
const NICKNAMES = new Map(
  Object.entries({
    andy: 'andre',
    bert: 'robert albert norbert herbert gilbert',
    betty: 'elizabeth beatri',
    bill: 'william',
    billy: 'william',
    bob: 'robert',
    bobby: 'robert',
    caloy: 'carl',
    cathy: 'catherine catalina',
    cory: 'corazon',
    dick: 'richard',
    fred: 'alfredo wilfredo federico',
    isko: 'francisco',
    jim: 'james jaime',
    jimmy: 'james jaime',
    joe: 'jose',
    joey: 'jose',
    johnny: 'john juan',
    jojo: 'jose joel jonathan',
    josie: 'josefina josephine',
    kathy: 'katherine kathleen katrina',
    kiko: 'francis',
    liz: 'elizabeth',
    liza: 'elizabeth',
    mike: 'michael miguel',
    nick: 'nicolas nicholas nicanor',
    pepe: 'jose',
    pete: 'pedro',
    ricky: 'ricardo richard enrique',
    romy: 'romeo romulo',
    rudy: 'rodolfo',
    teddy: 'teodoro theodore',
    tess: 'teres theres',
    tony: 'antoni anthony',
    vicky: 'victoria',
  }),
);

const SHORTEST_PART = 3;
/** Danny, Eddie and Jenny. */
const DIMINUTIVE = /^(.+(.))\2(y|ie)$/;

export function isNicknameOf(short: string, name: string) {
  const isPart = short.length >= SHORTEST_PART && (name.startsWith(short) || name.endsWith(short));
  const beginnings = NICKNAMES.get(short)?.split(' ') ?? DIMINUTIVE.exec(short)?.slice(1, 2) ?? [];
  return (isPart && name.length > short.length + 1) || beginnings.some((start) => name.startsWith(start));
}

import streetTypes from 'street-types';

const wordSet = (...lists) => new Set(lists.join(' ').toLowerCase().trim().split(/\s+/));

const GRAMMAR = `a an the this that these those my our your his her its their i we you u he she it
  they me us him them who what which when where why how there here all any both each every either
  some most more less few many much other another such no none not everyone everybody everything
  someone somebody something anyone anything nobody nothing everywhere and or but nor so if as than
  then because cause bc though although while unless whether plus vs about above across after
  against along among around at before behind below beside between by despite down during except for
  from in inside into like near of off on onto out outside over past per since through thru til till
  to toward towards under until up with within without outta bout`;

const VERBS = `am is are was were be been has have had do does did can cannot could should would
  might must isn aren wasn weren hasn haven don doesn didn won couldn wouldn isnt wasnt dont didnt
  cant wont give gives gave giving get gets got getting go goes went going gone come comes came
  coming hand hands handing passing ran runs said says see saw look looks seem seems keep keeps kept
  make makes made take takes took left let put puts need needs want wants feel feels felt love loves
  wins rocks bring brought expect avoid skip try wait wear wore stood sat lit fell found lost met
  told thought began became broke sold shut ate held hung sang threw walk drive eat find stay leave
  start stop hit head turn watch know think tell help play show`;

const ADVERBS = `again ago ahead almost alone already also always anyway apart apiece away back
  earlier early else enough even ever finally just late later maybe nearby never now once only
  really right sharp soon still today together tomorrow tonight too tops total usually very
  yesterday yet ish max lol omg haha wow ugh tho btw fyi imo tbh ok please pls thanks yes smh
  overall instead otherwise anymore sometimes often twice quite kinda mostly probably onward onwards
  overnight altogether combined upfront downhill uphill indoors outdoors somehow somewhere
  anywhere`;

/** Words that carry a sentence on, so a street's name stops short of them. */
export const SENTENCE_WORDS = wordSet(GRAMMAR, VERBS, ADVERBS);

const UNITS = `sec secs seconds min mins minute minutes hr hrs hour hours day days night nights week
  weeks mo month months y yo yr yrs year years p pm o oclock o'clock o’clock est edt inch inches ft
  foot feet yard yards meters mi mile miles km mph acre acres block blocks steps story stories oz
  ounce lb lbs pound pounds gallon gallons pack piece pieces count f deg degree degrees percent cent
  cents dollar dollars buck bucks star stars x times way lane watt volt liter liters quart cup cups
  ton tons dozen hundred thousand million pair pairs pc pcs ct pct fahrenheit celsius`;

const OFTEN_COUNTED = `house houses home homes door doors porch porches street streets roads cul
  neighborhood neighborhoods neighbor neighbors kid kids kiddo kiddos child children teen teens
  adults parents people ppl person folks men women family families visitors trick treaters car cars
  candy candies treats bar bars bag bags pumpkins lights bulbs skeletons ghosts decorations
  households residents guests students costumes`;

const SWEETS = `snickers twix kitkat kitkats milky reese reeses hersheys butterfinger butterfingers
  musketeers skittles smarties nerds airheads twizzlers m&m m&ms payday tootsie laffy starburst
  dum`;

const OPINIONS = `amazing awesome epic excellent fantastic incredible perfect decent favorite best
  worst bad nice cute adorable scary spooky creepy haunted terrifying crazy insane funny silly huge
  massive whole entire different decorated inflatable animatronic`;

/** Words that start no street's name, and make a count or a measure of the number they follow. */
export const COUNTED_WORDS = wordSet(UNITS, OFTEN_COUNTED, SWEETS, OPINIONS);

const QUALITIES = `big giant large tall long short wide deep small little lil tiny mini jumbo full
  king fun snack bite life regular half extra separate single double straight solid strong good
  great better worse cool sweet real actual super pretty happy sad cranky sleepy hungry grumpy loud
  quiet busy easy slow fast quick steep flat dark bright empty heavy open free fake live dead hot
  cold warm wet windy rainy clear new old older young younger teenage adult elementary middle high
  major side random odd rare last next first second third black white orange purple green red blue
  pink yellow teal sour gummy plastic homemade electric elaborate unique classic vintage original
  local public safe worth minimum`;

const THINGS = `baby toddler boy girl guy lady man woman mom dad grandma grandpa couple group crowd
  grade school college church police cop fire food golf traffic speed stop parking sidewalk
  crosswalk driveway garage lawn line lot spot place area zip weather rain wind dog cat deer mice
  geese sheep teeth stroller wagon truck bus bike bounce hay corn fog smoke strobe light glow photo
  costume decor display party parade movie music horror jump halloween pumpkin jack skeleton ghost
  witch zombie spider monster vampire clown princess pirate ninja dino dinosaur disney blow bowl
  bucket pillow pillowcase trunk theme style vibe mask goblin tombstone pick choice crew team band
  football wreck ramp bypass construction detour winner champion season edition daylight darkness
  turnout fundraiser`;

const TREATS = `treat goodie juice water ice cider cocoa popcorn pizza cookie cupcake chocolate
  caramel peanut almond gum taffy kit milk hershey crunch jolly swedish ring pop lollipop sucker`;

/** Words that often follow a count, but that a street's name can start with too. */
export const EVERYDAY_WORDS = wordSet(QUALITIES, THINGS, TREATS);

/** Words that say what the next number is, and that it is no house's. */
export const NUMBER_LABELS = wordSet(
  'i interstate highway hwy route exit channel troop area age ages aged grade grades rated counted',
);

/** Words that tend to lead up to an amount, a time or a date. */
export const AMOUNT_LEADS = wordSet(
  `about around almost nearly roughly approx maybe like only just over under least than all every
  another my our last first top got had saw have took spent waited by before after until til till
  since in a an the oct october nov november halloween us take`,
);

/** Words that can lead up to a house. After any other, a small number is likely a count. */
export const PLACE_LEADS = wordSet(
  `at to of on near from past behind beside outside out is was s its and or but also house home
  address number skip avoid try visit see miss love loved recommend`,
);

// The Postal Service lists these as street words, but in a note they nearly always mean otherwise.
const DOUBTFUL_STREET_WORDS = wordSet(
  `light lights walk walks run pass wall well rest fall key keys trailer tunnel station club course
  hill hills corner corners roads streets drives ways points views parks circles courts loops`,
);

export const STREET_WORDS = new Set(
  [
    ...wordSet(
      ...streetTypes.flatMap(({ suffix, abbrs, standardAbbr }) => [suffix, standardAbbr, ...abbrs]),
      'pk',
    ),
  ].filter((word) => !DOUBTFUL_STREET_WORDS.has(word)),
);

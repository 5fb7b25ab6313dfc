- id: hour-at-transport-dam
  title: An hour at Transport Dam
  body: >-
    This is one of the few large waters between Pretoriuskop and Skukuza, and it repays a long wait.
    Waterbuck graze the banks, jacanas walk the floating plants and a fish eagle often watches from
    a dead tree. In the dry months, dust rising above the bush may announce a buffalo herd. Lions
    sometimes follow close behind.
  lat: -25.12205
  lon: 31.49054
  radiusM: 1000
  placeId: transport-dam
  speciesIds: [african-buffalo, waterbuck, african-fish-eagle, african-jacana, lion]

- id: fishing-birds-at-the-causeway
  title: Fishing birds at the causeway
  body: >-
    Upstream of the crossing the Sabie lies deep enough for hippos; downstream it breaks over rock
    into shallow channels where fish are easy to catch. Goliath herons and giant kingfishers wait
    there for much of the day. On the sandbanks look for water thick-knees and for white-crowned
    lapwings, whose long yellow wattles are unmistakable.
  lat: -25.11748
  lon: 31.92628
  radiusM: 700
  placeId: lower-sabie-causeway
  speciesIds:
    - goliath-heron
    - giant-kingfisher
    - white-crowned-lapwing
    - water-thick-knee
    - hippopotamus

- id: sunset-dam-crocodiles
  title: Crocodiles at Sunset Dam
  body: >-
    You can park almost at the water's edge here, a kilometre from Lower Sabie. Big crocodiles bask
    on the banks, and impala drink with great caution. Yellow-billed storks feel through the
    shallows with open bills, while grey herons sometimes fish from the backs of hippos. The untidy
    stick nests in the dead trees belong to red-billed buffalo weavers.
  lat: -25.11405
  lon: 31.91001
  radiusM: 800
  placeId: sunset-dam
  speciesIds:
    - nile-crocodile
    - hippopotamus
    - yellow-billed-stork
    - grey-heron
    - impala
    - red-billed-buffalo-weaver

- id: life-among-the-boulders
  title: Life among the boulders
  body: >-
    These piles of granite were rounded underground by water seeping along cracks, then left
    standing as the soil washed away. Large-leaved rock figs root in the joints. Klipspringers stand
    motionless on top, giant plated lizards bask beside their crevices and baboons sleep on the
    ledges. If the baboons are barking, search the rocks for a leopard.
  lat: -25.10868
  lon: 31.60229
  radiusM: 1800
  placeId: stevenson-hamilton-memorial
  speciesIds: [klipspringer, large-leaved-rock-fig, giant-plated-lizard, chacma-baboon, leopard]

- id: reading-the-granite-slopes
  title: Reading the granite slopes
  body: >-
    The granite slopes along the Napi Road repeat one pattern. Red bushwillow grows on the sandy
    crests. A line of silver cluster-leaf marks the level where rainwater seeps out over clay. Below
    it come knob-thorn and magic guarri, then tamboti along the stream. The grass is sweetest low
    down, so slow down in the dips.
  lat: -25.10108
  lon: 31.42776
  radiusM: 4000
  speciesIds: [red-bushwillow, silver-cluster-leaf, knob-thorn, magic-guarri, tamboti]

- id: rocks-at-lubyelubye
  title: The rocks at Lubyelubye
  body: >-
    The pale slabs beside this bridge are sandstone, part of a thin band that runs most of the
    length of the park between the granite and the basalt. Lions like to lie on them early and late
    in the day, and leopards use the clefts. Check every ledge before driving on, as a tawny cat is
    easily missed against the stone.
  lat: -25.09997
  lon: 31.88202
  radiusM: 700
  placeId: lubyelubye-bridge
  speciesIds: [lion, leopard]

- id: view-from-mathekenyane
  title: The view from Mathekenyane
  body: >-
    You can drive to the top of this granite dome for a view in every direction over thorn thickets,
    with red bushwillow and marula on the higher ground. On a clear day the escarpment shows blue in
    the west. Come at mid-morning, when the air begins to rise: white-backed vultures spiral
    upwards, and bateleurs rock past low down, sometimes almost level with you.
  lat: -25.06230
  lon: 31.55456
  radiusM: 1200
  placeId: mathekenyane
  speciesIds: [bateleur, white-backed-vulture, red-bushwillow, marula]

- id: hyenas-on-the-doispane-road
  title: Hyenas on the Doispane Road
  body: >-
    Spotted hyenas often raise their cubs in the culverts under the park's tar roads, and this one
    is worth driving as soon as the gates open. The youngest cubs are almost black; spots come after
    a few months. They are curious and will chew a tyre. Wild dogs also travel this road, trotting
    in a loose file before the day warms.
  lat: -25.01631
  lon: 31.41886
  radiusM: 5000
  speciesIds: [spotted-hyena, african-wild-dog]

- id: zebra-plains-below-muntshe
  title: Zebra plains below Muntshe
  body: >-
    The long ridge of Muntshe rises from flat basalt plains covered in red grass. Zebra and
    wildebeest gather here in the dry season, within a walk of the Mlondozi stream and the Sabie,
    and file to water in long lines. Reedbuck hide along the marshy drainage. Look for
    secretarybirds striding through shorter grass, especially after a burn.
  lat: -25.00028
  lon: 31.91065
  radiusM: 4000
  speciesIds: [plains-zebra, blue-wildebeest, red-grass, southern-reedbuck, secretarybird]

- id: shade-at-nkuhlu
  title: Shade at Nkuhlu
  body: >-
    The dark, glossy trees over the tables are Natal mahoganies, whose capsules split in summer to
    show scarlet and black seeds. Collared sunbirds work through the leaves and fish eagles call
    along the river. The vervets and baboons here are practised thieves: close your windows, keep
    food in hand and never feed them.
  lat: -24.99380
  lon: 31.76738
  radiusM: 800
  placeId: nkuhlu
  speciesIds: [natal-mahogany, vervet-monkey, chacma-baboon, collared-sunbird, african-fish-eagle]

- id: fruit-bats-and-bushbabies-at-skukuza
  title: Fruit bats and bushbabies at Skukuza
  body: >-
    Look up under the thatched eaves for Wahlberg's epauletted fruit bats, which hang in clusters by
    day. After dark the males make a steady, metallic ping. A wail like a crying baby is a greater
    galago, or bushbaby. At first light, white-browed robin-chats sing from the shrubbery and
    purple-crested turacos bound through the riverside trees.
  lat: -24.99243
  lon: 31.58960
  radiusM: 700
  placeId: skukuza
  speciesIds:
    - wahlbergs-epauletted-fruit-bat
    - brown-greater-galago
    - purple-crested-turaco
    - white-browed-robin-chat

- id: sycamore-figs-on-the-sabie
  title: Sycamore figs on the Sabie
  body: >-
    The huge trees with yellowish, fluted trunks along the river are sycamore figs. They fruit in
    clusters straight from the branches, each tree in its own time, so there is nearly always one
    ripe somewhere. Find it and switch off the engine. Green pigeons, trumpeter hornbills and vervet
    monkeys feed overhead, while bushbuck wait below for whatever they drop.
  lat: -24.98791
  lon: 31.62095
  radiusM: 1500
  speciesIds: [sycamore-fig, african-green-pigeon, trumpeter-hornbill, vervet-monkey, bushbuck]

- id: lily-pads-at-lake-panic
  title: Lily pads at Lake Panic
  body: >-
    Still, sheltered water is rare in the park, and the birds here are used to quiet people. Jacanas
    tread the water lilies, malachite kingfishers dive from stems a few metres from the hide, and
    striated herons crouch on low branches. Darters swim with only their necks showing, between
    dozing hippos. Parking is limited, so arrive early.
  lat: -24.98410
  lon: 31.56471
  radiusM: 900
  placeId: lake-panic
  speciesIds:
    - blue-water-lily
    - african-jacana
    - malachite-kingfisher
    - striated-heron
    - african-darter
    - hippopotamus

- id: low-bridges-of-the-sabie-and-sand
  title: Low bridges of the Sabie and Sand
  body: >-
    Two low crossings in a few kilometres take you down among the reeds of the Sabie and its main
    tributary, the Sand. Use the passing bays and look both ways along the channels. Giant
    kingfishers and pied wagtails perch on the kerbs, wire-tailed swallows skim under the deck, and
    old buffalo bulls lie up in the reed beds.
  lat: -24.97208
  lon: 31.62557
  radiusM: 1500
  placeId: sand-river-bridge
  speciesIds:
    - giant-kingfisher
    - african-pied-wagtail
    - wire-tailed-swallow
    - lowveld-reed
    - african-buffalo

- id: leopards-of-the-river-road
  title: Leopards of the river road
  body: >-
    Thick cover, permanent water and great numbers of impala make the banks of the Sabie some of the
    best leopard habitat in the park. Drive slowly and check the level limbs of jackalberries and
    sausage trees for a hanging tail or a stored carcass. Keep a window open: snorting impala and
    chattering vervets often give the cat away.
  lat: -24.96522
  lon: 31.69003
  radiusM: 3500
  speciesIds: [leopard, impala, jackalberry, sausage-tree, vervet-monkey]

- id: big-birds-of-the-satara-plains
  title: Big birds of the Satara plains
  body: >-
    North of Satara the knob-thorns stand far apart on heavy basalt clay, and you can see for
    kilometres. This is the place for birds that walk: ostrich, kori bustard and secretarybird. In
    summer, a Montagu's harrier may tilt low over the grass. After good rains, red-billed queleas
    breed here in flocks that roll across the plain like smoke.
  lat: -24.32215
  lon: 31.75123
  radiusM: 5000
  speciesIds:
    - common-ostrich
    - kori-bustard
    - secretarybird
    - montagus-harrier
    - red-billed-quelea
    - knob-thorn

- id: wells-in-the-timbavati-sand
  title: Wells in the Timbavati sand
  body: >-
    For much of the year the Timbavati looks dry, but water still moves beneath the sand. Elephants
    dig neat wells with their feet and trunks, and baboons and warthogs drink after them. Take each
    short loop to the bank. In the dense crowns of the jackalberries, look for the bulky grey shape
    and pink eyelids of Verreaux's eagle-owl.
  lat: -24.29753
  lon: 31.57061
  radiusM: 4000
  speciesIds: [african-elephant, chacma-baboon, common-warthog, jackalberry, verreauxs-eagle-owl]

- id: mud-and-waders-at-ratel-pan
  title: Mud and waders at Ratel Pan
  body: >-
    The hide faces the shallow upper end of Piet Grobler Dam on the Timbavati, so the view changes
    with the water level. When mud is showing, three-banded plovers run along it, joined in summer
    by wood sandpipers from northern Eurasia. Search the edge of the sedges for black crakes and,
    with luck, a painted-snipe. Crocodiles bask on the far bank.
  lat: -24.24418
  lon: 31.64248
  radiusM: 900
  placeId: ratel-pan-hide
  speciesIds:
    - wood-sandpiper
    - three-banded-plover
    - black-crake
    - greater-painted-snipe
    - nile-crocodile

- id: open-plains-on-the-old-main-road
  title: Open plains on the Old Main Road
  body: >-
    Few cars come this way, across open grassland on basalt. Zebra spread over it after rain and
    leave as the pans dry. On burnt or trampled ground, look for chestnut-backed sparrow-larks and
    Temminck's coursers. From December to March, European rollers sit on the scattered bushes and
    Amur falcons, all the way from eastern Asia, hawk insects.
  lat: -24.15904
  lon: 31.83269
  radiusM: 5000
  speciesIds:
    - plains-zebra
    - chestnut-backed-sparrow-lark
    - temmincks-courser
    - amur-falcon
    - european-roller

- id: from-the-olifants-bridge
  title: From the Olifants bridge
  body: >-
    You may get out between the painted lines on this bridge. Little swifts nest beneath the deck
    and race past at eye level. Below, waterbuck graze the islands and crocodiles lie along the
    channels. Look for white-crowned lapwings on the sand and a pair of saddle-billed storks in the
    shallows: the female has a yellow eye, the male a dark one.
  lat: -24.06478
  lon: 31.68862
  radiusM: 1000
  placeId: olifants-high-water-bridge
  speciesIds: [little-swift, saddle-billed-stork, white-crowned-lapwing, nile-crocodile, waterbuck]

- id: olifants-rugged-veld
  title: Olifants rugged veld
  body: >-
    The Olifants has cut down into dark volcanic rock, leaving hot, stony slopes with hardly any
    soil. Purple-pod cluster-leaf and corkwoods cope with it; the cluster-leaf is covered in
    wine-red pods in autumn. Klipspringers live on the outcrops. From the lookout, search the river
    for hippos and for black storks, which nest on cliffs.
  lat: -23.98503
  lon: 31.76644
  radiusM: 3000
  placeId: olifants-lookout
  speciesIds: [purple-pod-cluster-leaf, common-corkwood, klipspringer, black-stork, hippopotamus]

- id: where-the-mopane-begins
  title: Where the mopane begins
  body: >-
    North of the Olifants one tree takes over. Mopane leaves are shaped like butterfly wings and
    fold together in the heat, so they cast little shade. In summer the shrilling of cicadas follows
    you along the road, and mopane worms, the caterpillars of an emperor moth, may strip whole
    stands. Elephants keep many of the trees pruned low.
  lat: -23.96135
  lon: 31.62524
  radiusM: 4000
  speciesIds: [mopane, mopane-emperor-moth, savanna-cicada, african-elephant]

- id: evening-at-sable-dam
  title: Evening at Sable Dam
  body: >-
    Despite the name, elephants are the animals to expect here. Herds come out of the mopane through
    the afternoon to drink and throw mud, and buffalo visit in the dry months. Kittlitz's plovers
    run on the bare shore. Double-banded sandgrouse fly in only after sunset, so they are a reward
    for those who book the hide overnight.
  lat: -23.93405
  lon: 31.23340
  radiusM: 1200
  placeId: sable-hide
  speciesIds:
    - african-elephant
    - african-buffalo
    - double-banded-sandgrouse
    - kittlitzs-plover
    - mopane

- id: termite-country
  title: Termite country
  body: >-
    The tall mounds among the mopane are built by termites that grow a fungus inside to digest dead
    wood and grass. Big holes at the base are the work of aardvarks, and dwarf mongooses move into
    the air shafts. After the first heavy rains, winged termites pour out, and migrant steppe and
    lesser spotted eagles land to eat them.
  lat: -23.92678
  lon: 31.37877
  radiusM: 5000
  speciesIds:
    - fungus-growing-termite
    - common-dwarf-mongoose
    - steppe-eagle
    - lesser-spotted-eagle
    - aardvark
    - mopane

- id: koppies-at-masorini
  title: The koppies at Masorini
  body: >-
    The steep little hills around Phalaborwa are plugs of syenite, forced up about two billion years
    ago in the same upheaval that left the town its copper and phosphate. They are islands for rock
    dwellers in a sea of flat bush. Look for hyraxes sunning themselves, red-winged starlings in the
    rock figs, and mocking cliff chats around the restored huts.
  lat: -23.91823
  lon: 31.26201
  radiusM: 1200
  placeId: masorini
  speciesIds: [rock-hyrax, mocking-cliff-chat, red-winged-starling, large-leaved-rock-fig]

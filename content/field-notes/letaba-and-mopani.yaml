- id: bushbuck-under-letabas-trees
  title: Bushbuck under Letaba's trees
  body: >-
    The camp's Natal mahoganies and apple-leafs make an island of deep shade in the mopane.
    Bushbuck, so shy elsewhere, wander between the huts; they are still wild and must not be fed.
    Red-headed weavers hang their twiggy nests near the buildings. When small birds are scolding,
    look for a pearl-spotted or barred owlet at the centre of the fuss.
  lat: -23.85541
  lon: 31.57923
  radiusM: 700
  placeId: letaba
  speciesIds:
    - bushbuck
    - natal-mahogany
    - apple-leaf
    - african-barred-owlet
    - pearl-spotted-owlet
    - red-headed-weaver
    - mopane

- id: waterbirds-at-engelhard-dam
  title: Waterbirds at Engelhard Dam
  body: >-
    The dam spreads the Letaba into reed beds, sandbanks and backwaters. African openbills hunt
    snails and mussels in the shallows, jacanas walk the floating plants, and hippos and waterbuck
    are often in view. From this northern bank the sun is behind you for most of the day. In summer,
    try the S46 on the far bank for collared pratincoles, which fly like brown terns.
  lat: -23.83519
  lon: 31.61355
  radiusM: 2000
  placeId: matambeni-hide
  speciesIds: [african-openbill, collared-pratincole, african-jacana, hippopotamus, waterbuck]

- id: sand-river
  title: The sand river
  body: >-
    The Letaba's bed is hundreds of metres wide, shaped by floods that come only once in many years.
    In winter a thin stream wanders across it, and game gathers along the banks. Elephant herds
    cross the open sand in the heat of the day. Look between the apple-leaf trees for waterbuck,
    marabous and saddle-billed storks.
  lat: -23.78390
  lon: 31.55590
  radiusM: 4000
  speciesIds: [african-elephant, waterbuck, marabou-stork, saddle-billed-stork, apple-leaf]

- id: crossing-the-letaba-on-the-h14
  title: Crossing the Letaba on the H14
  body: >-
    After many kilometres of mopane, this low bridge brings you right down to the river. Wire-tailed
    swallows rest on its edge, close enough for you to see their chestnut caps and thread-like tail
    feathers. Striated herons and pied kingfishers fish beside it, and hinged terrapins bask on the
    rocks. Look well ahead before driving on, because elephants use the crossing too.
  lat: -23.76096
  lon: 31.36879
  radiusM: 1200
  placeId: letaba-low-water-bridge
  speciesIds:
    - wire-tailed-swallow
    - striated-heron
    - pied-kingfisher
    - serrated-hinged-terrapin
    - african-elephant
    - mopane

- id: old-bulls-on-the-tsendze-loop
  title: Old bulls on the Tsendze Loop
  body: >-
    The Tsendze rises inside the park and shrinks to a chain of pools in winter. Elephant and
    buffalo bulls spend their days beside them, under big leadwoods with bark cracked into small
    blocks. Check each buffalo for oxpeckers. The yellow-billed, with a pale rump, died out in South
    Africa and returned by itself around 1979; the red-billed is commoner.
  lat: -23.67195
  lon: 31.47994
  radiusM: 4000
  speciesIds:
    - african-elephant
    - african-buffalo
    - leadwood
    - yellow-billed-oxpecker
    - red-billed-oxpecker

- id: owls-of-tsendze-and-mooiplaas
  title: Owls of Tsendze and Mooiplaas
  body: >-
    Deep soil beside the river lets mopane, leadwood and apple-leaf grow tall and hollow, and hollow
    trees mean owls. Barred owlets and scops owls both live around the campsite and the picnic site,
    and the attendants often know where one is roosting. Just before dawn, listen for ground
    hornbills, whose deep booming carries for kilometres.
  lat: -23.55446
  lon: 31.44506
  radiusM: 1200
  placeId: mooiplaas-picnic-site
  speciesIds:
    - african-barred-owlet
    - african-scops-owl
    - southern-ground-hornbill
    - apple-leaf
    - leadwood
    - mopane

- id: nshawu-marsh
  title: The Nshawu marsh
  body: >-
    The road follows a wetland, a long ribbon of grass, reeds and lala palms through stunted mopane.
    It stays green well into winter. Reedbuck lie up in the rank growth, tsessebe graze the edges,
    and buffalo and elephant bulls come to wallow. In summer, check bare ground near the water for
    collared pratincoles.
  lat: -23.54987
  lon: 31.47895
  radiusM: 4500
  placeId: nshawu
  speciesIds:
    - southern-reedbuck
    - tsessebe
    - african-buffalo
    - african-elephant
    - lala-palm
    - collared-pratincole
    - mopane

- id: pioneer-dam-from-the-shore
  title: Pioneer Dam from the shore
  body: >-
    This dam on the Tsendze is permanent water in dry mopane country, and can be watched from the
    hide or from the deck at Mopani. Fish eagles and darters perch on drowned trees, whistling ducks
    crowd the edge and waterbuck graze the shore. Several baobabs grow in and around the camp on the
    hill above.
  lat: -23.52955
  lon: 31.40090
  radiusM: 1200
  placeId: pioneer-hide
  speciesIds: [african-fish-eagle, african-darter, white-faced-whistling-duck, waterbuck, baobab]

- id: into-the-tropics
  title: Into the tropics
  body: >-
    At noon around 21 December the sun stands directly overhead on this line, and an upright stick
    casts no shadow. The mopane looks the same on both sides, but watch its edges for two small
    antelope. The steenbok is smooth, upright and big-eared. Sharpe's grysbok is hunched, flecked
    with white, and creeps away with its head low.
  lat: -23.44299
  lon: 31.34402
  radiusM: 2000
  placeId: tropic-of-capricorn
  speciesIds: [mopane, sharpes-grysbok, steenbok]

- id: rare-antelope-on-the-capricorn-loop
  title: Rare antelope on the Capricorn Loop
  body: >-
    On these basalt flats the mopane seldom grows above head height. Tihongonyeni, when it has
    water, is one of the likeliest places in the park for tsessebe, with their sloping backs and
    plum-brown sheen. Eland and roan come too, but rarely, and are quick to leave. Ostriches and
    kori bustards walk the trampled ground around the trough.
  lat: -23.43376
  lon: 31.42998
  radiusM: 3500
  placeId: tihongonyeni-waterhole
  speciesIds: [tsessebe, common-eland, roan-antelope, common-ostrich, kori-bustard, mopane]

- id: fever-trees-at-nyawutsi
  title: Fever trees at Nyawutsi
  body: >-
    This little hide stands by a pool at the foot of the Lebombo, among lala palms and yellow-barked
    fever trees, both signs of water close below the ground. It is far from any camp and you may
    have it to yourself. Wood doves come down to drink, a hamerkop hunts frogs along the edge, and
    elephants can arrive almost without sound.
  lat: -23.28698
  lon: 31.52921
  radiusM: 1000
  placeId: nyawutsi-hide
  speciesIds: [fever-tree, lala-palm, hamerkop, emerald-spotted-wood-dove, african-elephant]

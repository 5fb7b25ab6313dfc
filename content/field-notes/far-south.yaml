- id: herons-below-malelane-bridge
  title: Herons below Malelane Bridge
  body: >-
    The view from the bridge can start a bird list before you reach the gate. Goliath herons stand
    knee-deep in the channels, darters dry their wings on the rocks and pied kingfishers hover over
    the pools. Crocodiles haul out on the sandbanks once the sun is up, especially in winter, and
    hippos lie in the deeper water.
  lat: -25.46361
  lon: 31.53015
  radiusM: 900
  placeId: malelane-bridge
  speciesIds: [goliath-heron, african-darter, pied-kingfisher, nile-crocodile, hippopotamus]

- id: malelane-mountains
  title: The Malelane mountains
  body: >-
    These hills of granite and other ancient rock are the highest ground in the park, rising to
    about 840 m at Khandzalive, and they catch more rain than the plains. Pale roots of large-leaved
    rock figs pour down the boulders. Search the skyline for klipspringers and the grassy slopes for
    mountain reedbuck, which are seldom seen. Kudu browse the valleys, where leopards are seen
    regularly.
  lat: -25.45276
  lon: 31.46326
  radiusM: 3000
  speciesIds: [klipspringer, mountain-reedbuck, greater-kudu, large-leaved-rock-fig, leopard]

- id: aloes-on-the-steilberg-road
  title: Aloes on the Steilberg road
  body: >-
    The road climbs steeply here, with long views over the Crocodile valley. In midwinter, search
    the rocky slopes for mountain aloes, which put up slanting orange flower spikes when little else
    is in bloom. Switch off beside one: scarlet-chested and white-bellied sunbirds come for the
    nectar, and so do black-headed orioles, which leave with faces dusted in pollen.
  lat: -25.40039
  lon: 31.49884
  radiusM: 2000
  speciesIds: [mountain-aloe, scarlet-chested-sunbird, white-bellied-sunbird, black-headed-oriole]

- id: along-the-crocodile-river
  title: Along the Crocodile River
  body: >-
    The bright green beyond the river is irrigated sugar cane and citrus: the Crocodile is the
    park's southern boundary. On this bank it is the surest water in winter, and elephants cross the
    road to reach it from late morning. Waterbuck stay close all year. At the sandy stream
    crossings, check the banks for the nest holes of white-fronted bee-eaters.
  lat: -25.38889
  lon: 31.68750
  radiusM: 4000
  speciesIds: [african-elephant, waterbuck, white-fronted-bee-eater]

- id: sweet-grazing-inside-the-gate
  title: Sweet grazing inside the gate
  body: >-
    The first kilometres from Crocodile Bridge cross basalt, which weathers to dark, fertile clay.
    Its grass stays nourishing even when dry, so zebra and wildebeest graze under the knob-thorns
    and marulas all year, with giraffe browsing above them. Do not hurry through: lions often lie
    within sight of the tar early in the morning.
  lat: -25.34481
  lon: 31.88360
  radiusM: 1500
  speciesIds: [knob-thorn, marula, plains-zebra, blue-wildebeest, giraffe, lion]

- id: sweetveld-at-afsaal
  title: Sweetveld at Afsaal
  body: >-
    Afsaal sits on a strip of gabbro, a dark rock that makes richer soil than the granite around it.
    The trees thin out, the grass turns sweet, and zebra and wildebeest are nearly always about. At
    the picnic site, watch for dwarf mongooses, and ask whether an African scops owl is roosting: it
    looks just like a broken stub of branch.
  lat: -25.29311
  lon: 31.52510
  radiusM: 1500
  placeId: afsaal
  speciesIds: [plains-zebra, blue-wildebeest, african-scops-owl, common-dwarf-mongoose]

- id: cheetah-country-on-the-s28
  title: Cheetah country on the S28
  body: >-
    This is the most open ground in the south, and cheetahs need room to run. Scan termite mounds
    and fallen trunks, which they climb for a view, and take note when impala all stare the same
    way. Kori bustards pace through the grass, and in summer male black-bellied bustards call from
    mounds with a sound like a popping cork.
  lat: -25.29104
  lon: 31.92333
  radiusM: 4000
  speciesIds: [cheetah, kori-bustard, black-bellied-bustard, impala]

- id: eye-level-at-biyamiti-weir
  title: Eye level at Biyamiti Weir
  body: >-
    The road passes just below the wall, which puts the water level with your window. Few places in
    the park bring you so close to a three-banded plover or a hamerkop at its own height. Pied
    kingfishers beat their catch on the concrete, and water monitors patrol the edge. The crossing
    is narrow, so leave room for other cars.
  lat: -25.28170
  lon: 31.62056
  radiusM: 800
  placeId: biyamiti-weir
  speciesIds: [pied-kingfisher, three-banded-plover, hamerkop, water-monitor]

- id: gomondwane-thickets
  title: The Gomondwane thickets
  body: >-
    The bush closes in here because the road follows a narrow band of shale between the granite to
    the west and the basalt to the east. Delagoa thorn and many-stemmed albizia thrive on its hard
    soil. Look for kudu and giraffe feeding at the edge, and keep an eye on the tar itself, which
    wild dogs use as an easy path at dawn.
  lat: -25.27939
  lon: 31.85105
  radiusM: 3000
  speciesIds: [delagoa-thorn, many-stemmed-albizia, greater-kudu, giraffe, african-wild-dog]

- id: gabbro-on-the-voortrekker-road
  title: Gabbro on the Voortrekker Road
  body: >-
    Ship Mountain, shaped like an upturned hull, is made of gabbro and looks darker and rougher than
    the smooth granite domes to the west. The same rock lies under the road and grows red grass and
    stunted knob-thorns. Zebra and buffalo prefer this grazing to the sourveld on either side, which
    makes it one of the better game roads near Pretoriuskop.
  lat: -25.20963
  lon: 31.35753
  radiusM: 3000
  placeId: ship-mountain
  speciesIds: [red-grass, knob-thorn, plains-zebra, african-buffalo]

- id: pool-at-ntandanyathi
  title: The pool at Ntandanyathi
  body: >-
    The hide overlooks a quiet pool in otherwise dry plains, so the later in winter you come, the
    busier it is. Elephants and buffalo come in off the grassland to drink, and crocodiles may be
    lying in wait. Sit still for ten minutes and a black crake may step out of the reeds. Village
    weavers build over the water in summer.
  lat: -25.20701
  lon: 31.95569
  radiusM: 1000
  placeId: ntandanyathi-hide
  speciesIds: [african-elephant, african-buffalo, nile-crocodile, black-crake, village-weaver]

- id: pretoriuskop-sourveld
  title: Pretoriuskop sourveld
  body: >-
    With more than 700 mm of rain a year, this is one of the wettest corners of the park. The rain
    leaches the sandy soil, so yellow thatching grass grows taller than a car but is too coarse for
    most grazers. Silver cluster-leaf is everywhere, with kiaat recognisable by its round, bristly,
    winged pods. Game is sparse, but sable and reedbuck like long grass.
  lat: -25.19399
  lon: 31.28504
  radiusM: 3000
  speciesIds:
    - silver-cluster-leaf
    - kiaat
    - yellow-thatching-grass
    - sable-antelope
    - southern-reedbuck

- id: marula-season-on-the-h3
  title: Marula season on the H3
  body: >-
    The round-crowned trees with mottled, flaking bark on these sandy crests are marulas. From
    January to March the female trees drop their fruit, which ripens yellow on the ground, and
    elephants walk briskly from one to the next. Baboons and warthogs take what is left. Look for
    the hard stones in elephant dung on the road, and listen for brown-headed parrots shrieking
    overhead.
  lat: -25.19013
  lon: 31.56559
  radiusM: 4000
  speciesIds: [marula, african-elephant, chacma-baboon, common-warthog, brown-headed-parrot]

- id: reedbuck-at-shitlhave
  title: Reedbuck at Shitlhave
  body: >-
    Tall, damp grass around this dam suits the southern reedbuck, which is uncommon in most of the
    park. It is plain fawn with a bushy tail, and the ram's horns curve forward. Waterbuck, greyer
    and ringed white on the rump, graze more openly. In summer, yellow-throated longclaws sing from
    the tops of low bushes.
  lat: -25.14261
  lon: 31.32323
  radiusM: 900
  placeId: shitlhave-dam
  speciesIds: [southern-reedbuck, waterbuck, yellow-throated-longclaw]

- id: dome-of-shabeni
  title: The dome of Shabeni
  body: >-
    Shabeni is a single mass of granite more than three billion years old. Its surface peels away in
    curved sheets, like an onion, which keeps the dome smooth and bare. The loop runs right against
    the rock. Look for a pair of klipspringers on tiptoe, mocking cliff chats raising their tails,
    and young rainbow skinks with electric-blue tails.
  lat: -25.14153
  lon: 31.23968
  radiusM: 1500
  speciesIds: [klipspringer, mocking-cliff-chat, rainbow-skink]

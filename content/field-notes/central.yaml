- id: on-top-of-the-lebombo-at-nkumbe
  title: On top of the Lebombo at Nkumbe
  body: >-
    The Lebombo range is rhyolite, a hard volcanic rock that erupted about 180 million years ago as
    Gondwana began to split. The softer basalt below has worn down to the plain that you see to the
    west. Use binoculars, and specks become elephants, giraffes and strings of zebra. Mocking cliff
    chats hop about the rocks near the shelter.
  lat: -24.85922
  lon: 31.89613
  radiusM: 1200
  placeId: nkumbe-lookout
  speciesIds: [african-elephant, plains-zebra, giraffe, mocking-cliff-chat]

- id: summer-at-leeupan
  title: Summer at Leeupan
  body: >-
    By late winter this natural pan may be only cracked mud. Good summer rain turns it into a grassy
    lake, worth checking for knob-billed and white-faced whistling ducks. Very wet years may bring
    two tropical visitors, the lesser moorhen and the dwarf bittern. White blobs like meringue on
    branches over the water are the nests of foam-nest frogs.
  lat: -24.83866
  lon: 31.81436
  radiusM: 1200
  placeId: leeupan
  speciesIds:
    - knob-billed-duck
    - white-faced-whistling-duck
    - lesser-moorhen
    - dwarf-bittern
    - foam-nest-frog

- id: looking-down-on-orpen-dam
  title: Looking down on Orpen Dam
  body: >-
    The N'waswitsontso River is dammed where it enters the Lebombo, and the thatched shelter looks
    down on it from the hillside. From this height you can make out the whole shape of a crocodile
    in the shallows. Hippos, a goliath heron and fish eagles are usually present when the water is
    up. Kudu pick their way down the stony slopes to drink.
  lat: -24.78866
  lon: 31.89534
  radiusM: 900
  placeId: orpen-dam-lookout
  speciesIds: [nile-crocodile, hippopotamus, goliath-heron, african-fish-eagle, greater-kudu]

- id: sausage-trees-at-tshokwane
  title: Sausage trees at Tshokwane
  body: >-
    Sausage trees grow along the N'waswitsontso here. In early spring they drop deep maroon flowers,
    which impala hurry to eat, and later hang out fruits that can weigh several kilograms. Around
    the tables, greater blue-eared starlings and yellow-billed hornbills watch for crumbs. The dove
    with a pale eye ringed in red is the African mourning dove.
  lat: -24.78486
  lon: 31.86125
  radiusM: 800
  placeId: tshokwane
  speciesIds:
    - sausage-tree
    - greater-blue-eared-starling
    - african-mourning-dove
    - southern-yellow-billed-hornbill
    - impala

- id: winter-water-at-mazithi
  title: Winter water at Mazithi
  body: >-
    The dam lies right beside the tar, and in the dry season animals come to it from far across the
    plains. Elephants arrive in the heat of the day and may wade in to bathe. Waterbuck seldom
    leave, and a saddle-billed stork sometimes works the shallows. Check the shade on both sides of
    the road for waiting lions.
  lat: -24.72561
  lon: 31.83676
  radiusM: 1000
  placeId: mazithi-dam
  speciesIds: [african-elephant, waterbuck, lion, saddle-billed-stork]

- id: sable-country-on-the-s36
  title: Sable country on the S36
  body: >-
    This quiet road runs through red bushwillow and marula woodland, away from the big herds. That
    suits the sable antelope, which needs tall grass and does badly where other grazers draw
    predators. It is now rare, so any sighting is a lucky one. Family parties of ground hornbills
    are a better bet, walking abreast through the grass.
  lat: -24.68087
  lon: 31.66819
  radiusM: 5000
  speciesIds: [sable-antelope, red-bushwillow, marula, southern-ground-hornbill]

- id: baobab-far-from-home
  title: A baobab far from home
  body: >-
    Baobabs belong to the hot, dry north, and this is the most southerly big wild one that visitors
    can reach in the park. It stands bare for half the year. Large white flowers open at dusk in
    early summer and fade within a day or so. Look at the trunk for scars where elephants have
    gouged out the moist, fibrous wood.
  lat: -24.61219
  lon: 31.79153
  radiusM: 1500
  placeId: southernmost-baobab
  speciesIds: [baobab, african-elephant]

- id: tamboti-groves-on-the-nwaswitsontso
  title: Tamboti groves on the N'waswitsontso
  body: >-
    The S125 winds beside a sandy riverbed. Look for groves of tamboti, recognisable by dark bark
    cracked into neat rectangles and by leaves that turn red in winter. Its milky sap is poisonous.
    Crested francolins scratch underneath for the seeds, and bushbuck stand in the shade. The bigger
    jackalberries on the bank are worth checking for a resting leopard.
  lat: -24.61048
  lon: 31.73566
  radiusM: 3500
  speciesIds: [tamboti, jackalberry, bushbuck, crested-francolin, leopard]

- id: palms-along-the-sweni
  title: Palms along the Sweni
  body: >-
    The Sweni is dry for most of the year, but the fan-leaved lala palms on its banks show that
    water lies near the surface. Slim, fork-tailed palm swifts circle them, and glue their eggs to
    the hanging fronds with saliva. Game collects at the last pools in winter. Lions are often
    reported along this road, so look carefully into the shade.
  lat: -24.49164
  lon: 31.74104
  radiusM: 3500
  speciesIds: [lala-palm, african-palm-swift, lion, giraffe]

- id: low-to-the-water-at-sweni-hide
  title: Low to the water at Sweni Hide
  body: >-
    The Sweni backs up against the Lebombo here, in a pool that lasts when most of the river is
    sand. Hippos and crocodiles share it. Striated herons fish from the rocks in front of the hide,
    and night herons roost in the bushes on the bank. As the water shrinks in spring, yellow-billed
    storks arrive for the trapped fish.
  lat: -24.47558
  lon: 31.97353
  radiusM: 800
  placeId: sweni-hide
  speciesIds:
    - black-crowned-night-heron
    - striated-heron
    - yellow-billed-stork
    - hippopotamus
    - nile-crocodile

- id: wildebeest-lawns-near-orpen
  title: Wildebeest lawns near Orpen
  body: >-
    The open ground inside Orpen Gate lies on gabbro, whose clay grows sweeter grass than the
    surrounding granite. Wildebeest and zebra keep it short, and crowned lapwings nest on the bare
    patches. A lone wildebeest bull is not lost: he is holding a territory. Black-backed jackals
    trot about at dawn, and cheetahs hunt here from time to time.
  lat: -24.47282
  lon: 31.42027
  radiusM: 3000
  speciesIds: [blue-wildebeest, plains-zebra, black-backed-jackal, cheetah, crowned-lapwing]

- id: euphorbias-above-the-nwanetsi
  title: Euphorbias at N'wanetsi
  body: >-
    Rain runs straight off these stony ridges, so many of their plants store water. The trees like
    giant candelabras are Lebombo euphorbias, which are not cacti and have a caustic milky sap.
    Impala lilies flower pink and white on bare stems in midwinter. The picnic shelter overlooks the
    gorge of the Sweni. Watch for rainbow skinks on the walk up to the lookout.
  lat: -24.45699
  lon: 31.97132
  radiusM: 1200
  placeId: nwanetsi-picnic-site
  speciesIds: [lebombo-euphorbia, impala-lily, rainbow-skink]

- id: knob-thorns-in-flower
  title: Knob-thorns in flower
  body: >-
    Between July and September, before the rains and while still leafless, the knob-thorns on these
    plains turn creamy white with blossom. It comes at the hungriest time of year, and giraffes
    spend whole days eating it. The bare crowns also reveal big stick nests on top: white-backed
    vultures and tawny eagles both raise their chicks through the winter.
  lat: -24.44693
  lon: 31.84605
  radiusM: 4500
  speciesIds: [knob-thorn, giraffe, white-backed-vulture, tawny-eagle]

- id: lions-on-the-s100
  title: Lions on the S100
  body: >-
    With open grazing on one side and the pools of the N'wanetsi on the other, game must cross this
    road to drink, and lions know it. Drive it early and slowly, looking under the leadwoods and
    apple-leafs on the bank. Waterbuck are common, and buffalo pass in big herds. Vultures sitting
    low in the trees may mean that a kill is still guarded.
  lat: -24.39751
  lon: 31.82800
  radiusM: 5000
  speciesIds: [lion, waterbuck, african-buffalo, leadwood, apple-leaf, white-backed-vulture]

- id: night-sounds-at-satara
  title: Night sounds at Satara
  body: >-
    By day, red-billed buffalo weavers squabble around their big thorny nests in the camp's trees.
    After dark, listen for a single frog-like prrrup every few seconds: that is the African scops
    owl. Spotted hyenas walk the fence, and African wildcats sometimes hunt between the huts. Honey
    badgers raid the bins, so lock food away and give them room.
  lat: -24.39339
  lon: 31.77657
  radiusM: 700
  placeId: satara
  speciesIds:
    - african-scops-owl
    - red-billed-buffalo-weaver
    - honey-badger
    - african-wildcat
    - spotted-hyena

- id: late-afternoon-at-nsemani
  title: Late afternoon at Nsemani
  body: >-
    The dam lies on the strip of shale that divides western granite from eastern basalt, which
    explains the Delagoa thorn thickets around it. Hippos and waterbuck are regulars, spoonbills
    sweep the shallows and elephants come in during the afternoon. Leopards use the thickets. Satara
    is close, so this makes a good last stop before the gate shuts.
  lat: -24.39179
  lon: 31.71909
  radiusM: 1000
  placeId: nsemani-dam
  speciesIds: [hippopotamus, waterbuck, african-elephant, african-spoonbill, delagoa-thorn, leopard]

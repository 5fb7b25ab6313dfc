- id: potholes-at-red-rocks
  title: Potholes at Red Rocks
  body: >-
    The Shingwedzi has stripped the soil from a sheet of red Karoo sandstone. Pebbles whirled by
    floods have drilled round potholes into it, and these and the pools below hold water after the
    river stops flowing. Elephants and baboons come to drink, and fish eagles and saddle-billed
    storks take the stranded fish. The colour is best in early sunlight.
  lat: -23.17699
  lon: 31.30304
  radiusM: 1500
  placeId: red-rocks
  speciesIds: [african-fish-eagle, saddle-billed-stork, african-elephant, chacma-baboon]

- id: river-road-below-shingwedzi
  title: The river road below Shingwedzi
  body: >-
    Silt left by floods feeds a belt of enormous jackalberries and nyala trees along this bank.
    Nyala browse in their shade and leopards rest on the limbs. In summer, broad-billed rollers,
    cinnamon with yellow bills, perch on the highest dead branches. The dam that once flooded this
    stretch is gone, and in winter crocodiles crowd into the natural pools.
  lat: -23.12949
  lon: 31.45182
  radiusM: 3500
  placeId: kanniedood-lookout
  speciesIds: [nyala-tree, jackalberry, nyala, leopard, broad-billed-roller, nile-crocodile]

- id: palms-and-pink-flowers-at-shingwedzi
  title: Palms and pink flowers at Shingwedzi
  body: >-
    In the middle of winter, when the veld is at its drabbest, the camp's impala lilies cover their
    swollen grey stems with pink and white stars. The plant is poisonous, so only look. Palm swifts
    nest in the tall lala palms, mourning doves purr all day, and Bennett's woodpeckers feed on the
    ground between the huts, licking up ants.
  lat: -23.10980
  lon: 31.43412
  radiusM: 700
  placeId: shingwedzi
  speciesIds:
    - impala-lily
    - lala-palm
    - african-palm-swift
    - bennetts-woodpecker
    - african-mourning-dove

- id: giants-of-the-mphongolo-loop
  title: Giants of the Mphongolo Loop
  body: >-
    Allow at least two hours for this road, which winds under some of the finest jackalberries,
    nyala trees and sycamore figs in the park. Pools in the Mphongolo are the main winter water for
    a wide area, so big buffalo herds come down through the dust. Nyala keep to the shade. Early and
    late, watch the verge for Sharpe's grysbok.
  lat: -22.99402
  lon: 31.28497
  radiusM: 5000
  speciesIds: [jackalberry, nyala-tree, sycamore-fig, nyala, african-buffalo, sharpes-grysbok]

- id: wet-grassland-north-of-babalala
  title: Wet grassland north of Babalala
  body: >-
    The road follows the marshy course of the Shisha through open plains. In a wet summer its
    flooded grass draws birds that are scarce elsewhere, including African crakes, which step onto
    the verge at dawn, and black coucals. Elephant bulls feed here all year. Look twice at any large
    antelope: this is tsessebe country, and a few roan survive.
  lat: -22.87105
  lon: 31.24587
  radiusM: 4500
  placeId: babalala
  speciesIds: [african-crake, black-coucal, roan-antelope, tsessebe, african-elephant]

- id: tall-mopane-near-punda-maria
  title: Tall mopane near Punda Maria
  body: >-
    On this deep soil, weathered from shale, the mopane that is a mere shrub on the plains becomes a
    tall, straight tree, forming woodland with an open floor. This is the home of Arnot's chat, a
    small black bird with white shoulders that forages low on the trunks; the male has a white cap.
    Parties of helmetshrikes drift through, and elephants are common.
  lat: -22.73034
  lon: 31.08441
  radiusM: 4000
  speciesIds: [mopane, arnots-chat, white-crested-helmetshrike, african-elephant]

- id: waterhole-at-punda-marias-fence
  title: The waterhole at Punda Maria's fence
  body: >-
    The hide at the foot of the camp overlooks a floodlit waterhole. In the dry season, elephant
    families and herds of buffalo take turns at it well into the night. By day, walk the short
    Flycatcher Trail on the hillside, listening for yellow-bellied greenbuls and bearded scrub
    robins in the thickets. Paradise flycatchers nest here in summer.
  lat: -22.69247
  lon: 31.02001
  radiusM: 700
  placeId: punda-maria-hide
  speciesIds:
    - african-elephant
    - african-buffalo
    - yellow-bellied-greenbul
    - bearded-scrub-robin
    - african-paradise-flycatcher

- id: sandveld-on-the-mahonie-loop
  title: Sandveld on the Mahonie Loop
  body: >-
    Sandstone hills and higher rainfall give this loop a greater variety of trees than almost any
    other road in the park. It is named for the pod mahogany, whose woody pods hold black seeds with
    scarlet caps. Large-fruited bushwillows are easy to spot too. Go slowly for nyala, Sharpe's
    grysbok, crowned hornbills and mop-headed crested guineafowl.
  lat: -22.68799
  lon: 30.96037
  radiusM: 4000
  speciesIds:
    - pod-mahogany
    - large-fruited-bushwillow
    - southern-crested-guineafowl
    - nyala
    - sharpes-grysbok
    - crowned-hornbill

- id: water-at-klopperfontein
  title: Water at Klopperfontein
  body: >-
    This dam lies between Punda Maria and the Luvuvhu, where the mopane plains meet the sandveld.
    Elephants and buffalo come to drink in winter, and shy eland occasionally join them. Watch the
    water's edge when flocks of queleas come down: terrapins lie in wait in the shallows and
    sometimes pull a drinking bird under.
  lat: -22.63339
  lon: 31.17238
  radiusM: 1500
  placeId: klopperfontein-dam
  speciesIds:
    - african-elephant
    - african-buffalo
    - common-eland
    - marsh-terrapin
    - red-billed-quelea
    - mopane

- id: baobabs-on-the-way-to-pafuri
  title: Baobabs on the way to Pafuri
  body: >-
    As the road drops towards the Luvuvhu, baobabs appear on every ridge. The largest may be more
    than a thousand years old. Many grow on steep, rocky ground, where elephants are less able to
    reach and strip them. Buffalo weavers pile their stick nests in the branches, and mosque
    swallows breed in hollows in the trunks.
  lat: -22.48945
  lon: 31.20873
  radiusM: 3500
  placeId: baobab-hill
  speciesIds: [baobab, red-billed-buffalo-weaver, mosque-swallow, african-elephant]

- id: nyala-drive
  title: Nyala Drive
  body: >-
    The road runs between the river forest and rocky ridges topped with baobabs. Few roads in the
    park are better for nyala: the bulls shaggy and slate-grey, the ewes chestnut with white
    stripes. They follow baboons for fruit dropped from the huge, dark nyala trees. Crested
    guineafowl scratch in the leaf litter underneath.
  lat: -22.43728
  lon: 31.21110
  radiusM: 2500
  speciesIds: [nyala, nyala-tree, southern-crested-guineafowl, chacma-baboon, baobab]

- id: fever-tree-forest
  title: The fever tree forest
  body: >-
    Fever trees crowd the floodplain, where water stands after the rivers overflow. Their powdery,
    lime-yellow bark can make food from sunlight, as leaves do. Early travellers blamed them for the
    malaria carried by mosquitoes from the same wet ground. Meves's starlings forage beneath them,
    and broad-billed rollers nest in holes in summer. The trunks glow in late afternoon light.
  lat: -22.43193
  lon: 31.29282
  radiusM: 2000
  speciesIds: [fever-tree, mevess-starling, broad-billed-roller, malaria-mosquito]

- id: where-the-luvuvhu-meets-the-limpopo
  title: Where the Luvuvhu meets the Limpopo
  body: >-
    For much of the year the Limpopo is a broad road of sand, and the smaller Luvuvhu supplies the
    pool where they join. Hippos pack into it and crocodiles line the banks, so stay well back from
    the edge. White-fronted bee-eaters hawk from the trees, fish eagles call, and pale white-fronted
    plovers run on the open sand.
  lat: -22.42815
  lon: 31.30617
  radiusM: 900
  placeId: crooks-corner
  speciesIds:
    - nile-crocodile
    - hippopotamus
    - white-fronted-bee-eater
    - white-fronted-plover
    - african-fish-eagle

- id: river-forest-at-pafuri-picnic-site
  title: River forest at Pafuri picnic site
  body: >-
    Here you can walk about under true riverine forest. The ana trees have their seasons back to
    front, in leaf through winter and often bare in summer. Among the jackalberries and tangled
    undergrowth, look for the black-throated wattle-eye, a tiny pied bird with a red eyebrow, and
    listen for robin-chats. Keep back from the bank, where big crocodiles lie.
  lat: -22.42593
  lon: 31.24904
  radiusM: 900
  placeId: pafuri-picnic-site
  speciesIds:
    - ana-tree
    - jackalberry
    - black-throated-wattle-eye
    - white-browed-robin-chat
    - nile-crocodile

- id: birding-from-the-luvuvhu-bridge
  title: Birding from the Luvuvhu bridge
  body: >-
    You may leave the car between the lines on the bridge, level with the crowns of the riverside
    trees. Several tropical birds reach little farther south than this. Listen for duetting tropical
    boubous and wailing trumpeter hornbills, and look for long-tailed Meves's starlings.
    White-crowned lapwings stand on the sandbanks. Check the sky, too, for a crowned eagle.
  lat: -22.42535
  lon: 31.21799
  radiusM: 900
  placeId: luvuvhu-bridge
  speciesIds:
    - white-crowned-lapwing
    - trumpeter-hornbill
    - tropical-boubou
    - mevess-starling
    - crowned-eagle

- id: dry-sandveld-on-the-pafuri-gate-road
  title: Dry country on the Pafuri Gate road
  body: >-
    North of the Luvuvhu lies the land of the Makuleke community, and some of the driest country in
    the park. Baobabs and white seringas stand above the mopane, the seringas turning gold and red
    in autumn. Game is thin until the road nears the river. Look carefully at every roller, because
    the rare racket-tailed roller is sometimes found in this district.
  lat: -22.39357
  lon: 31.12737
  radiusM: 5000
  speciesIds: [baobab, white-seringa, racket-tailed-roller, mopane]

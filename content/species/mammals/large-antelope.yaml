- id: greater-kudu
  commonName: Greater Kudu
  scientificName: Tragelaphus strepsiceros
  afrikaansName: Koedoe
  otherNames: [Kudu]
  scientificSynonyms: [Strepsiceros zambesiensis, Tragelaphus strepsiceros strepsiceros]
  category: mammal
  family: Bovidae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [grey, brown, tan, white]
  habitats: [woodland, thicket, mopane, riverine, rocky, water, grassland]
  activity: both
  similarSpecies: [nyala, common-eland]
  feeding: >-
    Browses a very wide range of leaves, creepers and herbs, adding pods and fallen fruit in the dry
    months.
  behaviour: >-
    Cows live in small herds, joined by bulls for the autumn rut. Alarmed animals give a loud, gruff
    bark and bound off with the white undertail curled up.
  habitat: >-
    Thick bushveld, wooded hillsides and river fringes.
  conservation: >-
    Still widespread outside reserves because it clears most fences. Anthrax outbreaks periodically
    hit kudu hard in northern Kruger.
  fieldNotes: >-
    Tall and grey-brown, with thin white stripes and huge ears; bulls carry long corkscrew horns.
    Nyala are smaller, the bulls shaggy with yellow legs and the ewes chestnut. Common throughout,
    and easiest to see along rivers in winter.

- id: nyala
  commonName: Nyala
  scientificName: Tragelaphus angasii
  afrikaansName: Njala
  otherNames: [Inyala]
  scientificSynonyms: [Nyala angasii, Tragelaphus angasi]
  category: mammal
  family: Bovidae
  iucn: LC
  sizeClass: m
  otherSizeClass: l
  colours: [brown, grey, red, orange, white, black]
  habitats: [riverine, thicket, woodland, water, camp]
  activity: both
  similarSpecies: [bushbuck, greater-kudu]
  feeding: >-
    Takes leaves, flowers and fruit, often beneath feeding monkeys, and grazes fresh grass after
    rain.
  behaviour: >-
    Rival bulls circle in slow motion with white crests raised, and the larger-looking one usually
    wins without a fight. Ewes keep to small family groups.
  habitat: >-
    Dense riverine woodland and thickets with small clearings.
  conservation: >-
    Native only to south-eastern Africa, it has been spread well beyond that range by game ranchers.
  fieldNotes: >-
    Bulls are slate-brown and shaggy, with orange-yellow legs and pale-tipped horns. Ewes are bright
    chestnut with many white stripes, where a bushbuck shows mostly spots. Abundant at Pafuri and
    regular along the Shingwedzi and the Sabie near Skukuza, especially in the morning.

- id: common-eland
  commonName: Common Eland
  scientificName: Taurotragus oryx
  afrikaansName: Eland
  otherNames: [Cape eland]
  scientificSynonyms: [Tragelaphus oryx, Tragelaphus oryx oryx]
  category: mammal
  family: Bovidae
  iucn: LC
  sizeClass: xl
  otherSizeClass: l
  colours: [tan, brown, grey]
  habitats: [mopane, grassland, woodland, water]
  activity: both
  similarSpecies: [greater-kudu, roan-antelope]
  feeding: >-
    Browses for much of the year, snapping high branches with its horns, and grazes in the rains. It
    can go long periods without drinking.
  behaviour: >-
    Nomadic and shy, trotting away while vehicles are still distant. The knees of mature bulls click
    loudly as they walk.
  habitat: >-
    Mopane shrubveld and open sandveld woodland.
  conservation: >-
    Secure overall and widely ranched, but Kruger has only a few hundred, far fewer than in the
    1980s.
  fieldNotes: >-
    The park's largest antelope, ox-like and fawn, with a dewlap and straight, twisted horns in both
    sexes. Old bulls turn blue-grey. Kudu are slimmer, with much bigger ears. Search waterholes from
    Mopani to north of Shingwedzi late in the dry season.

- id: sable-antelope
  commonName: Sable Antelope
  scientificName: Hippotragus niger
  afrikaansName: Swartwitpens
  otherNames: [Sable]
  scientificSynonyms: [Hippotragus niger niger]
  category: mammal
  family: Bovidae
  iucn: LC
  sizeClass: l
  colours: [black, brown, white, red]
  habitats: [woodland, grassland, mopane, water]
  activity: day
  similarSpecies: [roan-antelope]
  feeding: >-
    Selects green leaves from medium to tall grasses, and usually comes to drink in the heat of the
    day.
  behaviour: >-
    Herds of cows and young follow a dominant female through the territories of bulls. Cornered
    sable slash backwards with their horns and can kill lions.
  habitat: >-
    Open broad-leaved woodland on sandy soil, away from crowds of other grazers.
  conservation: >-
    Kruger's population fell from about 2,000 in the 1980s to a few hundred, probably through
    drought and increased predation.
  fieldNotes: >-
    Bulls are glossy black and cows chestnut, both with a sharply white belly, a striped face and
    long scimitar horns. Roan are paler and shorter-horned. The roads around Pretoriuskop offer the
    best chance, particularly in late morning.

- id: roan-antelope
  commonName: Roan Antelope
  scientificName: Hippotragus equinus
  afrikaansName: Bastergemsbok
  otherNames: [Roan]
  scientificSynonyms: [Hippotragus equinus equinus]
  category: mammal
  family: Bovidae
  iucn: LC
  sizeClass: l
  colours: [tan, brown, grey, red, black, white]
  habitats: [grassland, mopane, woodland, water]
  activity: day
  similarSpecies: [sable-antelope, common-eland]
  feeding: >-
    Crops the upper parts of tall grasses, especially along vlei edges, and needs water regularly.
  behaviour: >-
    Lives in small herds with a single bull. Calves lie hidden for their first weeks, which makes
    long grass essential.
  habitat: >-
    Lightly wooded grassland and shallow drainage lines on the northern plains.
  conservation: >-
    Artificial waterholes drew zebra and lions into its range, and numbers collapsed from roughly
    450 to a few dozen. Many of those waterholes have since been closed.
  fieldNotes: >-
    Horse-sized and greyish fawn, with a black and white mask, very long tasselled ears and shorter
    horns than a sable's. One of Kruger's rarest sights: try the vleis between Mopani and Punda
    Maria around mid-morning.

- id: waterbuck
  commonName: Waterbuck
  scientificName: Kobus ellipsiprymnus
  afrikaansName: Waterbok
  otherNames: [Common waterbuck]
  scientificSynonyms: [Kobus ellipsiprymnus ellipsiprymnus]
  category: mammal
  family: Bovidae
  iucn: LC
  sizeClass: l
  colours: [grey, brown, white]
  habitats: [water, riverine, grassland, woodland, mopane, thicket]
  activity: both
  similarSpecies: [southern-reedbuck, greater-kudu]
  feeding: >-
    Grazes medium and long grasses, browses a little in winter and drinks more than most antelope.
  behaviour: >-
    Bulls hold waterside territories through which groups of cows drift. The coarse coat is oily and
    has a musky smell, but lions eat waterbuck regardless.
  habitat: >-
    Grassland and open woodland within a few kilometres of rivers or dams.
  conservation: >-
    Its need for water puts it in competition with farming, so it increasingly depends on reserves.
    Drought hits it early.
  fieldNotes: >-
    Robust, shaggy and grey-brown, with a white ring around the rump that no other antelope has.
    Only bulls carry the long, forward-sweeping horns. Reliable all day along the Letaba and
    Olifants rivers and the S100 near Satara.

- id: blue-wildebeest
  commonName: Blue Wildebeest
  scientificName: Connochaetes taurinus
  afrikaansName: Blouwildebees
  otherNames: [Brindled gnu, Gnu, Common wildebeest]
  scientificSynonyms: [Connochaetes taurinus taurinus]
  category: mammal
  family: Bovidae
  iucn: LC
  sizeClass: l
  otherSizeClass: xl
  colours: [grey, black, brown, blue]
  habitats: [grassland, woodland, mopane, water, thicket]
  activity: both
  similarSpecies: [african-buffalo, tsessebe]
  feeding: >-
    A broad muzzle suits it to cropping short green grass, and herds move towards distant
    thunderstorms to find it.
  behaviour: >-
    Territorial bulls stand alone on trampled patches, grunting at neighbours. The fawn calves
    arrive together around December and can run within minutes.
  habitat: >-
    Short-grass plains and open thornveld near drinking water.
  conservation: >-
    A fence built along Kruger's western boundary in the 1960s cut a migration route, and the
    central herds declined sharply.
  fieldNotes: >-
    Slate-grey with darker creases on the forequarters, high shoulders, a black mane and beard, and
    a horse-like tail. Buffalo are far bulkier. Most numerous between Orpen, Satara and Tshokwane,
    usually beside zebra, and bunched under shade trees at noon.

- id: tsessebe
  commonName: Tsessebe
  scientificName: Damaliscus lunatus
  afrikaansName: Tsessebe
  otherNames: [Sassaby, Common tsessebe]
  scientificSynonyms: [Damaliscus lunatus lunatus]
  category: mammal
  family: Bovidae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [brown, red, black, tan]
  habitats: [grassland, mopane, water]
  activity: day
  similarSpecies: [lichtensteins-hartebeest, blue-wildebeest]
  feeding: >-
    Picks young grass leaves with its narrow muzzle and is quick to move onto recently burnt ground.
  behaviour: >-
    Reputedly the fastest antelope in the region, with a tireless, bouncing canter. Bulls advertise
    their territory by standing on termite mounds.
  habitat: >-
    Grassy vleis and the open edges of mopane shrubveld.
  conservation: >-
    Declined along with roan and sable after the mid-1980s; recent counts put Kruger's total at only
    two or three hundred.
  fieldNotes: >-
    Dark red-brown with a purplish sheen, a sloping back, a blackish face and upper legs, and short
    horns spreading in a crescent. Lichtenstein's hartebeest is yellower. Waterholes on the plains
    east of Mopani, such as Mooiplaas and Tinhongonyeni, are dependable in the morning.

- id: lichtensteins-hartebeest
  commonName: Lichtenstein's Hartebeest
  scientificName: Alcelaphus lichtensteinii
  afrikaansName: Lichtenstein se hartbees
  otherNames: [Hartebeest]
  scientificSynonyms: [Alcelaphus buselaphus lichtensteinii, Sigmoceros lichtensteinii]
  category: mammal
  family: Bovidae
  iucn: LC
  sizeClass: l
  colours: [tan, yellow, brown, red]
  habitats: [woodland, grassland, mopane]
  activity: day
  similarSpecies: [tsessebe]
  feeding: >-
    Almost entirely a grazer, favouring perennial grasses along drainage lines and the flush that
    follows fire.
  behaviour: >-
    A bull keeps a handful of cows and calves on his territory. Rubbing the face on the flanks often
    leaves a dark smudge behind the shoulder.
  habitat: >-
    Where open woodland meets grassy vleis.
  conservation: >-
    Brought to Kruger from Malawi in 1985; whether it was ever resident before is debated. Very few
    remain here, though it is numerous in Zambia and Tanzania.
  fieldNotes: >-
    Tawny yellow with a rufous saddle, a pale rump and thick horns bent into a Z; the tsessebe is
    much darker, with simpler horns. Occasional daytime reports come from near Pretoriuskop and the
    plains around Mopani.

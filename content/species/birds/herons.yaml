- id: great-egret
  commonName: Great Egret
  scientificName: Ardea alba
  afrikaansName: Grootwitreier
  otherNames: [Great White Egret, Great White Heron]
  scientificSynonyms: [Egretta alba, Casmerodius albus]
  category: bird
  family: Ardeidae
  iucn: LC
  gbifTaxonKey: 9752617
  sizeClass: xl
  colours: [white, yellow]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [little-egret, western-cattle-egret]
  feeding: >-
    Spears fish and frogs, wading deeper than the smaller egrets and waiting with its neck slanted
    stiffly forward.
  behaviour: >-
    Defends a private stretch of shallows by day, but joins other waterbirds to roost and nest.
  habitat: >-
    Margins of rivers, dams and flooded pans.
  conservation: >-
    Once slaughtered for its lacy plumes, it recovered after the feather trade was outlawed.
  fieldNotes: >-
    The tallest white heron, with a long kinked neck, blackish legs and feet, and a gape that runs
    back past the eye. The yellow bill turns black when breeding. Little Egret is much smaller and
    has yellow toes. Seen singly all year from bridges over the Sabie, Olifants and Letaba.

- id: little-egret
  commonName: Little Egret
  scientificName: Egretta garzetta
  afrikaansName: Kleinwitreier
  category: bird
  family: Ardeidae
  iucn: LC
  gbifTaxonKey: 2480876
  sizeClass: l
  otherSizeClass: xl
  colours: [white, black, yellow]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [great-egret, western-cattle-egret]
  feeding: >-
    Dashes after small fish and tadpoles, and trembles one foot in the mud to scare hidden prey into
    moving.
  behaviour: >-
    A lively, quarrelsome hunter that sometimes shadows spoonbills or hippos. Breeding birds grow
    two long plumes from the nape.
  habitat: >-
    Open shallows of rivers, pools and dams.
  conservation: >-
    Has regained the range it lost to plume hunters, and now depends chiefly on clean wetlands.
  fieldNotes: >-
    Slender and pure white, with a thin black bill and black legs ending in yellow feet. Cattle
    egrets are dumpier and yellow-billed. Resident on the perennial rivers, where low causeways give
    close views.

- id: western-cattle-egret
  commonName: Western Cattle Egret
  scientificName: Bubulcus ibis
  afrikaansName: Veereier
  otherNames: [Cattle Egret, Tickbird]
  scientificSynonyms: [Ardea ibis]
  category: bird
  family: Ardeidae
  iucn: LC
  gbifTaxonKey: 4408439
  sizeClass: l
  colours: [white, tan, yellow, orange]
  habitats: [grassland, water, woodland, riverine]
  activity: day
  similarSpecies: [little-egret, great-egret, squacco-heron]
  feeding: >-
    Grabs grasshoppers, flies and frogs disturbed by grazing animals; despite its nickname, it eats
    few ticks.
  behaviour: >-
    Struts beside buffalo and elephants or rides on their backs, then flies in lines to a waterside
    roost at sunset.
  habitat: >-
    Grassy plains and open savanna with large herds.
  conservation: >-
    Livestock farming has helped it spread naturally from Africa as far as the Americas.
  fieldNotes: >-
    A short-necked white egret with a stout yellow bill, gaining buff plumes on the crown, chest and
    back when breeding. Little Egret has a black bill. Most numerous in wet summers, with buffalo
    herds in the south and centre.

- id: grey-heron
  commonName: Grey Heron
  scientificName: Ardea cinerea
  afrikaansName: Bloureier
  category: bird
  family: Ardeidae
  iucn: LC
  gbifTaxonKey: 9797180
  sizeClass: xl
  colours: [grey, white, black]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [black-headed-heron, goliath-heron, purple-heron]
  feeding: >-
    Stands motionless until a fish or frog comes within reach, then strikes and swallows it head
    first.
  behaviour: >-
    Usually solitary, leaving with a harsh croak when disturbed. Some Kruger birds have learnt to
    fish from the backs of hippos.
  habitat: >-
    Shallow, open water at dams and along rivers.
  conservation: >-
    Farm dams have increased its range in South Africa, though discarded fishing line entangles
    some.
  fieldNotes: >-
    Tall and pale grey, with a white crown, black eyebrow plume and yellowish bill. Black-headed
    Heron has a dark cap and hindneck. Present at most permanent water all year; Sunset Dam near
    Lower Sabie is reliable.

- id: black-headed-heron
  commonName: Black-headed Heron
  scientificName: Ardea melanocephala
  afrikaansName: Swartkopreier
  category: bird
  family: Ardeidae
  iucn: LC
  gbifTaxonKey: 2480923
  sizeClass: xl
  colours: [grey, black, white]
  habitats: [grassland, water]
  activity: day
  similarSpecies: [grey-heron]
  feeding: >-
    Stalks through grass for rodents, lizards, large insects and small birds, swaying its neck just
    before the strike.
  behaviour: >-
    Unlike most herons it hunts mainly on dry land, though it returns to trees or reeds near water
    to sleep.
  habitat: >-
    Open grassland, recently burnt veld and marshy ground.
  conservation: >-
    Has profited from pastures and croplands, and often nests in the middle of towns.
  fieldNotes: >-
    The black crown and hindneck contrast with a white throat. In flight the underwing is two-toned,
    whereas a Grey Heron's is uniform. An uncommon resident, thinly spread through the park; check
    open plains and recent burns.

- id: goliath-heron
  commonName: Goliath Heron
  scientificName: Ardea goliath
  afrikaansName: Reusereier
  category: bird
  family: Ardeidae
  iucn: LC
  gbifTaxonKey: 2480927
  sizeClass: xl
  colours: [grey, brown, orange]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [purple-heron, grey-heron]
  feeding: >-
    Impales large fish such as tilapia and catfish, needing only a few good catches in a day.
  behaviour: >-
    Waits belly-deep and far from the bank for long periods. Fish eagles often steal its prey, and
    its call is a deep bark.
  habitat: >-
    Broad rivers and big dams with islands or reedbeds.
  conservation: >-
    Each pair needs a long reach of productive water, so reduced river flow limits its numbers.
  fieldNotes: >-
    The world's largest heron stands chest-high to a person, slate grey with a chestnut head and
    neck. Purple Heron is far slighter and has a black cap. Look from the Olifants, Letaba and Sabie
    bridges in any month.

- id: purple-heron
  commonName: Purple Heron
  scientificName: Ardea purpurea
  afrikaansName: Rooireier
  category: bird
  family: Ardeidae
  iucn: LC
  gbifTaxonKey: 2480934
  sizeClass: xl
  colours: [brown, grey, orange, purple]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [goliath-heron, grey-heron]
  feeding: >-
    Catches fish, frogs and dragonfly larvae from the cover of reeds, mostly early and late in the
    day.
  behaviour: >-
    Shy and easily overlooked, it points its bill skyward when alarmed. Long toes let it grasp
    bundles of stems.
  habitat: >-
    Dense reedbeds and overgrown river channels.
  conservation: >-
    Suffers wherever reeds are drained, cut or burnt during the nesting season.
  fieldNotes: >-
    A thin, snaky heron with a rufous neck striped in black, a black crown and a yellowish bill.
    Goliath Heron is much bigger, with a dark bill. An uncommon resident; scan reed edges along the
    Sabie and Crocodile rivers.

- id: squacco-heron
  commonName: Squacco Heron
  scientificName: Ardeola ralloides
  afrikaansName: Ralreier
  otherNames: [Common Squacco Heron]
  category: bird
  family: Ardeidae
  iucn: LC
  gbifTaxonKey: 2480906
  sizeClass: l
  otherSizeClass: m
  colours: [tan, brown, white]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [western-cattle-egret, striated-heron]
  feeding: >-
    Takes water insects, small fish and frogs from a low crouch at the edge of floating plants.
  behaviour: >-
    Keeps so still that it passes for a tuft of dry grass, and generally feeds well apart from
    others.
  habitat: >-
    Quiet backwaters, pans and dams with thick fringing vegetation.
  conservation: >-
    African numbers are healthy, shifting from place to place as floodplains fill and dry.
  fieldNotes: >-
    A hunched, buff-brown heron that seems to turn white when it opens its wings. Cattle egrets
    never have its streaked neck or brown back. Uncommon, and most likely at Lake Panic or on
    flooded pans in summer.

- id: striated-heron
  commonName: Striated Heron
  scientificName: Butorides striata
  afrikaansName: Groenrugreier
  otherNames: [Green-backed Heron, Little Heron]
  scientificSynonyms: [Butorides atricapilla, Butorides striatus]
  category: bird
  family: Ardeidae
  iucn: LC
  sizeClass: l
  otherSizeClass: m
  colours: [grey, green, black, yellow, blue, brown]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [dwarf-bittern, little-bittern, black-crowned-night-heron]
  feeding: >-
    Lunges at small fish from a root or rock, and sometimes floats an insect on the water as bait.
  behaviour: >-
    Creeps about alone with its body held level, flying off low with a sharp squawk if approached.
  habitat: >-
    Wooded banks, reed fringes and rocky river channels.
  conservation: >-
    Remains common wherever overhanging bankside growth has been left intact.
  fieldNotes: >-
    Small and grey, with a black cap, a dark greenish back and yellow or orange legs. Dwarf Bittern
    has heavy black stripes down the front. Found all year at nearly every low-water bridge, and at
    close range from the Lake Panic hide.

- id: black-heron
  commonName: Black Heron
  scientificName: Egretta ardesiaca
  afrikaansName: Swartreier
  otherNames: [Black Egret]
  category: bird
  family: Ardeidae
  iucn: LC
  gbifTaxonKey: 2480878
  sizeClass: l
  colours: [black, grey]
  habitats: [water]
  activity: day
  similarSpecies: [little-egret, glossy-ibis]
  feeding: >-
    Throws its wings forward into an umbrella, stirs the mud with a foot and stabs fish in the shade
    beneath.
  behaviour: >-
    Holds each canopy for just a few seconds before striding on, and wanders widely as water levels
    change.
  habitat: >-
    Still, shallow margins of pans, dams and floodplains.
  conservation: >-
    Breeds in few places in South Africa, in mixed colonies that are sensitive to disturbance.
  fieldNotes: >-
    Shaped like a Little Egret but entirely slate-black, with a shaggy crest and orange-yellow feet.
    Its feeding posture settles any doubt. A rare and irregular visitor to the park's dams, chiefly
    after good summer rain.

- id: little-bittern
  commonName: Little Bittern
  scientificName: Botaurus minutus
  afrikaansName: Kleinrietreier
  scientificSynonyms: [Ixobrychus minutus]
  category: bird
  family: Ardeidae
  iucn: LC
  sizeClass: m
  colours: [brown, tan, black]
  habitats: [water, riverine]
  activity: day
  similarSpecies: [dwarf-bittern, striated-heron, squacco-heron]
  feeding: >-
    Picks off small fish, tadpoles and insects while clinging to a stem just above the water.
  behaviour: >-
    Climbs through reeds rather than wading, and freezes with its neck stretched upright. Eurasian
    migrants join the local birds in summer.
  habitat: >-
    Thick beds of bulrushes and reeds in standing water.
  conservation: >-
    The resident African form is sparse and loses habitat when marshes are drained.
  fieldNotes: >-
    A dove-sized heron whose large creamy wing patches contrast with a black back in males, brown in
    females. Striated Heron has evenly dark wings. Seldom seen; watch reed edges at Lake Panic at
    first light.

- id: dwarf-bittern
  commonName: Dwarf Bittern
  scientificName: Ixobrychus sturmii
  afrikaansName: Dwergrietreier
  scientificSynonyms: [Botaurus sturmii]
  category: bird
  family: Ardeidae
  iucn: LC
  sizeClass: m
  colours: [grey, tan, black, blue]
  habitats: [water, thicket]
  activity: both
  similarSpecies: [striated-heron, little-bittern]
  feeding: >-
    Hunts frogs, water beetles, crabs and grasshoppers in flooded grass, often after dark.
  behaviour: >-
    Arrives from tropical Africa with heavy rain, nests quickly in a bush standing in water and
    leaves as the pools shrink.
  habitat: >-
    Seasonal pans surrounded by half-drowned trees and shrubs.
  conservation: >-
    Relies on small temporary wetlands that are easily overlooked and seldom protected outside
    reserves.
  fieldNotes: >-
    Tiny and dark slate above, with bold black stripes down a buff throat and belly, and
    orange-yellow legs. Adult Striated Herons are plain grey below. Check flooded roadside pans from
    December to March; in dry years it may not come.

- id: black-crowned-night-heron
  commonName: Black-crowned Night Heron
  scientificName: Nycticorax nycticorax
  afrikaansName: Gewone Nagreier
  otherNames: [Night Heron]
  category: bird
  family: Ardeidae
  iucn: LC
  gbifTaxonKey: 2480863
  sizeClass: l
  colours: [grey, black, white, brown]
  habitats: [water, riverine]
  activity: both
  similarSpecies: [striated-heron]
  feeding: >-
    Ambushes fish and frogs through the night, and steals eggs and chicks from other herons' nests.
  behaviour: >-
    Dozes in groups inside leafy trees by day, flying out at dusk with a flat, barking quok.
  habitat: >-
    Slow rivers and dams edged with reeds or overhanging branches.
  conservation: >-
    Found on most continents, and often studied as an indicator of wetland pollution.
  fieldNotes: >-
    Stocky, with a black crown and back, grey wings, white underparts and red eyes. Juveniles are
    brown with pale spots, and much bulkier than a Striated Heron. Uncommon; watch the river from
    Letaba or Lower Sabie as the light fades.

- id: blue-waxbill
  commonName: Blue Waxbill
  scientificName: Uraeginthus angolensis
  afrikaansName: Gewone Blousysie
  otherNames: [Southern Cordon-bleu, Blue-breasted Cordon-bleu]
  category: bird
  family: Estrildidae
  iucn: LC
  sizeClass: xs
  colours: [blue, brown]
  habitats: [woodland, thicket, camp, mopane, grassland, riverine, water]
  activity: day
  feeding: >-
    Pecks tiny grass seeds from bare ground, takes a few termites and drinks often.
  behaviour: >-
    Pairs and small flocks fly up into a bush with high, urgent whistles. They frequently nest
    beside a wasps' nest.
  habitat: >-
    Thornveld with open patches and water nearby.
  conservation: >-
    Trapped for the cage-bird trade in some countries, but still very common.
  fieldNotes: >-
    No other small finch here has a powder-blue face, breast and tail with a soft brown back.
    Females are paler. Seen daily in all parts of the park, on road verges and around dripping taps
    in camps.

- id: common-waxbill
  commonName: Common Waxbill
  scientificName: Estrilda astrild
  afrikaansName: Rooibeksysie
  otherNames: [St Helena Waxbill]
  category: bird
  family: Estrildidae
  iucn: LC
  sizeClass: xs
  colours: [brown, red, grey, pink]
  habitats: [water, riverine, grassland, camp]
  activity: day
  similarSpecies: [red-billed-firefinch, red-billed-quelea]
  feeding: >-
    Clings to grass stems to pull seeds from the ripening heads.
  behaviour: >-
    Flocks move with twanging calls and much tail flicking. The nest has a dummy chamber on top, yet
    is often parasitised by Pin-tailed Whydahs.
  habitat: >-
    Reeds and rank grass beside water.
  conservation: >-
    Escaped cage birds have founded populations in Iberia, Brazil and on many islands.
  fieldNotes: >-
    Finely barred grey-brown, with a bill like red sealing wax, a red stripe through the eye and a
    rosy belly patch. Firefinches lack the mask. Resident along the permanent rivers, and best seen
    from low bridges.

- id: red-billed-firefinch
  commonName: Red-billed Firefinch
  scientificName: Lagonosticta senegala
  afrikaansName: Rooibekvuurvinkie
  otherNames: [Senegal Firefinch]
  category: bird
  family: Estrildidae
  iucn: LC
  sizeClass: xs
  colours: [red, brown, pink]
  habitats: [woodland, thicket, riverine, camp, grassland]
  activity: day
  similarSpecies: [jamesons-firefinch, african-firefinch]
  feeding: >-
    Hops on dusty ground picking up the smallest grass seeds.
  behaviour: >-
    Tame and quiet, it feeds in pairs or little groups with Blue Waxbills. It raises the chicks of
    Village Indigobirds alongside its own.
  habitat: >-
    Thorn scrub and grassy thickets near water.
  conservation: >-
    Lives among village houses over much of Africa, and is in no danger.
  fieldNotes: >-
    The pinkish-red bill and thin yellow eye ring separate it from the other two firefinches, which
    have dark bills. Males are rosy red, and females brown with a red rump. Common all year, often
    between the huts in camps.

- id: jamesons-firefinch
  commonName: Jameson's Firefinch
  scientificName: Lagonosticta rhodopareia
  afrikaansName: Jamesonvuurvinkie
  category: bird
  family: Estrildidae
  iucn: LC
  sizeClass: xs
  colours: [red, pink, brown]
  habitats: [thicket, woodland, grassland, mopane, riverine, water]
  activity: day
  similarSpecies: [african-firefinch, red-billed-firefinch]
  feeding: >-
    Searches for fallen grass seeds beneath thorny cover, with a few small insects.
  behaviour: >-
    Keeps close to shelter and gives a purring alarm trill when flushed. It is the host of the
    Purple Indigobird.
  habitat: >-
    Dry woodland where long grass grows through bushes.
  conservation: >-
    Overgrazing removes its seed supply, but it is well represented in bushveld reserves.
  fieldNotes: >-
    Rose-red with a blue-grey bill and black undertail. The crown and back are washed with pink,
    whereas African Firefinch is grey and brown there. A widespread resident, seen most easily when
    it comes to drink in the dry season.

- id: african-firefinch
  commonName: African Firefinch
  scientificName: Lagonosticta rubricata
  afrikaansName: Kaapse Vuurvinkie
  otherNames: [Blue-billed Firefinch]
  category: bird
  family: Estrildidae
  iucn: LC
  sizeClass: xs
  colours: [red, brown, grey, black]
  habitats: [thicket, riverine, woodland]
  activity: day
  similarSpecies: [jamesons-firefinch, red-billed-firefinch]
  feeding: >-
    Takes grass seeds and small insects from shaded ground, rarely far into the open.
  behaviour: >-
    Secretive pairs reveal themselves with clicking notes and tinkling trills. A courting male bobs
    while holding a feather or grass stem. The round nest is well hidden low in a bush with grass
    growing through it.
  habitat: >-
    Moist thickets and rank growth along streams.
  conservation: >-
    Secure in the wetter east of the country, where it supports the Dusky Indigobird.
  fieldNotes: >-
    Deep red below, with a grey crown, an olive-brown back and a blue-black bill. Jameson's is paler
    and pinker above. Much scarcer than Red-billed Firefinch and easily overlooked; try thick cover
    in the south, as at Lower Sabie.

- id: green-winged-pytilia
  commonName: Green-winged Pytilia
  scientificName: Pytilia melba
  afrikaansName: Gewone Melba
  otherNames: [Melba Finch]
  category: bird
  family: Estrildidae
  iucn: LC
  sizeClass: xs
  colours: [green, red, grey, yellow, white]
  habitats: [thicket, woodland, mopane, grassland, water]
  activity: day
  similarSpecies: [jamesons-firefinch]
  feeding: >-
    Eats grass seeds and many termites, breaking open their earthen runways.
  behaviour: >-
    Pairs feed unobtrusively at the foot of thorn bushes. They are the usual foster parents of the
    Long-tailed Paradise Whydah. The male's soft song opens with a note like a drop falling into
    water.
  habitat: >-
    Dry thorn thickets with grassy openings.
  conservation: >-
    Sought after by bird keepers, but common and widespread in the wild.
  fieldNotes: >-
    Olive-winged and grey-headed, with finely barred underparts and a red bill and tail; males add a
    scarlet forehead and throat. Firefinches are never green. Resident throughout, and most often
    noticed at puddles and waterhole edges in winter.

- id: cut-throat-finch
  commonName: Cut-throat Finch
  scientificName: Amadina fasciata
  afrikaansName: Bandkeelvink
  otherNames: [Cut-throat, Ribbon Finch]
  category: bird
  family: Estrildidae
  iucn: LC
  sizeClass: xs
  colours: [brown, tan, red, white]
  habitats: [woodland, mopane, grassland, camp, water]
  activity: day
  similarSpecies: [red-billed-quelea]
  feeding: >-
    Feeds on the ground on grass seeds and termites, and visits water regularly.
  behaviour: >-
    Usually breeds in an abandoned weaver's nest instead of building in the open, and wanders in
    small flocks afterwards.
  habitat: >-
    Dry woodland and mopane.
  conservation: >-
    Has long been exported in large numbers as a cage bird, mostly from West Africa.
  fieldNotes: >-
    Fawn and scaly all over, with a thick, pale bill. The male has a crimson slash across the
    throat; the barred head separates females from queleas. Uncommon but widespread in the park;
    watch waterholes and camp birdbaths during the dry months.

- id: bronze-mannikin
  commonName: Bronze Mannikin
  scientificName: Spermestes cucullata
  afrikaansName: Gewone Fret
  otherNames: [Bronze Munia]
  scientificSynonyms: [Lonchura cucullata, Spermestes cucullatus]
  category: bird
  family: Estrildidae
  iucn: LC
  sizeClass: xs
  colours: [brown, black, white]
  habitats: [grassland, camp, riverine, woodland]
  activity: day
  similarSpecies: [common-waxbill]
  feeding: >-
    Perches on bending grass stems to nibble the seeds, and sometimes eats strands of algae.
  behaviour: >-
    Tight little flocks whirr up together when disturbed, and cram into a shared nest to sleep.
    Perched birds shuffle up until they touch, then preen one another.
  habitat: >-
    Grassy edges of thickets, generally near water.
  conservation: >-
    Breeds rapidly and has taken well to gardens with bird feeders.
  fieldNotes: >-
    Minute, with a blackish head and bib, a white belly, barred flanks and a small green gloss on
    the shoulder. Juveniles are plain tan, and none shows a waxbill's red. Resident mainly in the
    south, including Skukuza and Pretoriuskop.

- id: pin-tailed-whydah
  commonName: Pin-tailed Whydah
  scientificName: Vidua macroura
  afrikaansName: Koningrooibekkie
  otherNames: [King-of-six]
  category: bird
  family: Viduidae
  iucn: LC
  sizeClass: xs
  otherSizeClass: s
  colours: [black, white, red, brown]
  habitats: [grassland, woodland, camp, water]
  activity: day
  similarSpecies: [long-tailed-paradise-whydah, magpie-shrike]
  feeding: >-
    Uncovers small seeds by kicking soil aside with a quick backward hop.
  behaviour: >-
    The quarrelsome male bounces in the air above females and chases much larger birds. Eggs are
    laid in Common Waxbill nests.
  habitat: >-
    Open grassy savanna, often close to water.
  conservation: >-
    Common, and established in places such as California after escaping from aviaries.
  fieldNotes: >-
    Breeding males are black and white, with a red bill and four long, narrow tail feathers. The
    paradise whydah has a black bill and a buff belly. Females have boldly striped heads. A common
    and widespread resident, most conspicuous from October to March.

- id: long-tailed-paradise-whydah
  commonName: Long-tailed Paradise Whydah
  scientificName: Vidua paradisaea
  afrikaansName: Gewone Paradysvink
  otherNames: [Paradise Whydah, Eastern Paradise Whydah]
  category: bird
  family: Viduidae
  iucn: LC
  sizeClass: xs
  otherSizeClass: s
  colours: [black, yellow, orange, brown, tan]
  habitats: [woodland, grassland, mopane]
  activity: day
  similarSpecies: [pin-tailed-whydah, red-collared-widowbird]
  feeding: >-
    Scratches for fallen grass seeds on bare patches and road edges.
  behaviour: >-
    Males tower over their territories in laboured display flights and copy the song of the
    Green-winged Pytilia, which reared them.
  habitat: >-
    Dry, open thorn savanna.
  conservation: >-
    Can persist only where its host does, and is trapped in places for its plumes.
  fieldNotes: >-
    The breeding male is black with a golden nape, a chestnut breast and a broad, tapering tail far
    longer than his body. The black bill rules out Pin-tailed Whydah. Look on treetops from December
    to April; in winter he is small and sparrow-like.

- id: village-indigobird
  commonName: Village Indigobird
  scientificName: Vidua chalybeata
  afrikaansName: Staalblouvinkie
  otherNames: [Steel-blue Widowfinch, Steelblue Widow Finch]
  category: bird
  family: Viduidae
  iucn: LC
  sizeClass: xs
  colours: [black, blue, red, brown]
  habitats: [woodland, camp, riverine, mopane, grassland]
  activity: day
  similarSpecies: [dusky-indigobird, purple-indigobird]
  feeding: >-
    Eats small grass seeds, scuffing the dust with both feet to expose them.
  behaviour: >-
    A male sings from the same bare twig all day, mixing chatter with the calls of his foster
    species, the Red-billed Firefinch.
  habitat: >-
    Thornveld and mopane near water or settlements.
  conservation: >-
    As secure as its abundant host, whose own chicks usually survive beside the intruder.
  fieldNotes: >-
    Breeding males are steely blue-black with a red bill and red legs; the other two indigobirds
    have white bills. The brown female has a striped crown. Widespread, and easily identified
    between December and April, when males are in colour.

- id: dusky-indigobird
  commonName: Dusky Indigobird
  scientificName: Vidua funerea
  afrikaansName: Gewone Blouvinkie
  otherNames: [Black Widowfinch, Variable Indigobird]
  category: bird
  family: Viduidae
  iucn: LC
  sizeClass: xs
  colours: [black, blue, brown]
  habitats: [woodland, riverine, thicket, grassland]
  activity: day
  similarSpecies: [village-indigobird, purple-indigobird]
  feeding: >-
    Picks up fallen grass seeds along tracks and in small clearings.
  behaviour: >-
    Lays in the nests of African Firefinches, and its chicks have mouth markings that match those of
    the host's young. Males weave that firefinch's clicks and trills into their song, delivered from
    one favourite perch.
  habitat: >-
    Moist, grassy woodland edges and river valleys.
  conservation: >-
    Not threatened, though limited in the park by the scarcity of its host.
  fieldNotes: >-
    The black breeding male combines a whitish bill with orange-red legs. Purple Indigobird has pale
    legs, and Village a red bill. Uncommon; check exposed treetops in the south-west during the
    second half of summer.

- id: purple-indigobird
  commonName: Purple Indigobird
  scientificName: Vidua purpurascens
  afrikaansName: Witpootblouvinkie
  otherNames: [Purple Widowfinch]
  category: bird
  family: Viduidae
  iucn: LC
  sizeClass: xs
  colours: [black, purple, blue, brown]
  habitats: [woodland, mopane, thicket, grassland]
  activity: day
  similarSpecies: [dusky-indigobird, village-indigobird]
  feeding: >-
    Forages on the ground for grass seeds, joining other small finches in winter.
  behaviour: >-
    Males learn the purring calls of Jameson's Firefinch as nestlings, and females choose mates that
    reproduce them well. Neither sex builds a nest or feeds a chick.
  habitat: >-
    Dry woodland with rank grass and thickets.
  conservation: >-
    Its range follows that of a single host, which is common in the Lowveld.
  fieldNotes: >-
    Breeding males are black with a faint purple sheen, and both bill and legs are whitish or palest
    pink. Brown females are barely separable from other indigobirds. Thinly spread through the park,
    singing from January to April.

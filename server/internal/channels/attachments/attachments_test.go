package attachments_test

import (
	"archive/zip"
	"bytes"
	"encoding/base64"
	"fmt"
	"image"
	"image/png"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"hornero/internal/channels/attachments"
)

const mailHeader = "From: =?ISO-8859-1?Q?L=E1cteos?= <Ventas@lacteos.example>\r\n" +
	"Subject: Su factura\r\nMIME-Version: 1.0\r\n"

var pdf = []byte("%PDF-1.7\n%\xe2\xe3\xcf\xd3\n1 0 obj\x00\xff\nendobj\n%%EOF\n")

func buildPart(header string, data []byte) string {
	return header + "\r\nContent-Transfer-Encoding: base64\r\n\r\n" + base64.StdEncoding.EncodeToString(data) + "\r\n"
}

func buildMultipart(subtype string, parts ...string) string {
	delimiter := "--" + subtype + "\r\n"
	return "Content-Type: multipart/" + subtype + "; boundary=" + subtype + "\r\n\r\n" +
		delimiter + strings.Join(parts, delimiter) + "--" + subtype + "--\r\n"
}

func buildMail(parts ...string) []byte {
	text := buildPart("Content-Type: text/plain; charset=utf-8", []byte("Buen día"))
	return []byte(mailHeader + buildMultipart("mixed", append([]string{text}, parts...)...))
}

func buildArchive(t testing.TB, entries map[string][]byte) []byte {
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	for name, data := range entries {
		writer, err := archive.Create(name)
		require.NoError(t, err)
		_, err = writer.Write(data)
		require.NoError(t, err)
	}
	require.NoError(t, archive.Close())
	return buffer.Bytes()
}

func buildImage(t *testing.T, width, height int) []byte {
	var buffer bytes.Buffer
	require.NoError(t, png.Encode(&buffer, image.NewGray(image.Rect(0, 0, width, height))))
	return buffer.Bytes()
}

func TestFindInMail_FindsThePDFOfEachShape(t *testing.T) {
	attached := buildPart(`Content-Type: application/pdf; name="f.pdf"`, pdf)
	archive := buildArchive(t, map[string][]byte{"../f.pdf": pdf, "f.xml": []byte("<a/>"), "__MACOSX/._f.pdf": {0, 5}})
	zipped := buildPart("Content-Type: application/x-zip-compressed; name=f.zip", archive)
	logo := buildPart("Content-Type: image/png\r\nContent-ID: <logo>", buildImage(t, 900, 400))
	inline := buildPart("Content-Type: application/pdf\r\nContent-Disposition: inline", pdf)

	for name, raw := range map[string][]byte{
		"typed as binary":     buildMail(buildPart("Content-Type: application/octet-stream; name=F.PDF", pdf)),
		"typed as text":       buildMail(buildPart("Content-Type: text/plain; charset=iso-8859-1; name=f.pdf", pdf)),
		"with no type":        buildMail(buildPart("Content-Description: factura", pdf)),
		"as the whole body":   []byte(mailHeader + attached),
		"inline alternative":  buildMail(buildMultipart("alternative", buildMultipart("related", inline))),
		"unquoted spaces":     buildMail(buildPart("Content-Type: application/pdf; name=mi factura.pdf; name=b.pdf", pdf)),
		"forwarded":           buildMail("Content-Type: message/rfc822\r\n\r\n" + mailHeader + attached),
		"forwarded as base64": buildMail(buildPart("Content-Type: message/rfc822", buildMail(attached))),
		"attached eml file":   buildMail(buildPart("Content-Type: application/octet-stream; name=a.eml", buildMail(attached))),
		"zipped":              buildMail(zipped),
		"attached and zipped": buildMail(attached, zipped),
		"beside a logo":       buildMail(logo, attached),
	} {
		t.Run(name, func(t *testing.T) {
			files := attachments.FindInMail(raw).Files

			require.Len(t, files, 1)
			require.Equal(t, pdf, files[0].Data)
		})
	}
}

func TestFindInMail_KeepsAnEmbeddedPhoto(t *testing.T) {
	photo := buildImage(t, 900, 1200)

	files := attachments.FindInMail(buildMail(buildPart("Content-Type: image/png\r\nContent-ID: <photo>", photo))).Files

	require.Equal(t, []attachments.File{{Name: "Su factura", Data: photo}}, files)
}

func TestFindInMail_DecodesFileNames(t *testing.T) {
	for _, parameters := range []string{
		`filename="=?ISO-8859-1?Q?liquidaci=F3n.pdf?="`, `filename*0*=UTF-8''liquidaci%C3%B3n; filename*1*=.pdf`,
	} {
		mail := attachments.FindInMail(
			buildMail(buildPart("Content-Type: application/pdf\r\nContent-Disposition: attachment; "+parameters, pdf)),
		)

		require.Equal(t, "liquidación.pdf", mail.Files[0].Name)
	}
}

func TestFindInMail_DecodesTheSender(t *testing.T) {
	mail := attachments.FindInMail(buildMail())

	require.Equal(t, "Lácteos ventas@lacteos.example", mail.SenderName+" "+mail.SenderAddress)
}

func TestFindInMail_GivesARelayedCopyTheSameID(t *testing.T) {
	raw := buildMail(buildPart("Content-Type: application/pdf", pdf))

	require.Equal(t, attachments.FindInMail(raw).ID, attachments.FindInMail(append([]byte("Received: by mx2\r\n"), raw...)).ID)
	require.NotEqual(t, attachments.FindInMail(raw).ID, attachments.FindInMail(buildMail()).ID)
}

func TestFindInMail_NamesWhyAMessageIsUnusable(t *testing.T) {
	tnef := append([]byte("\x78\x9f\x3e\x22"), pdf...)

	for expectedFailure, raw := range map[string][]byte{
		"no_attachment":         buildMail(),
		"link_only":             buildMail(buildPart("Content-Type: text/html", []byte(`<a href="https://l.example/f">Ver</a>`))),
		"winmail_attachment":    buildMail(buildPart("Content-Type: application/ms-tnef", tnef)),
		"file_type_unsupported": buildMail(buildPart("Content-Type: text/csv; name=f.csv", []byte("a,b\n1,2\n"))),
		"file_corrupt":          buildMail(buildPart("Content-Type: application/pdf; name=f.pdf", nil)),
	} {
		files := attachments.FindInMail(raw).Files

		require.Len(t, files, 1, expectedFailure)
		require.EqualValues(t, expectedFailure, files[0].Failure)
	}
}

func TestFindInFile_EnforcesTheArchiveLimits(t *testing.T) {
	manyEntries, nested := map[string][]byte{}, pdf
	for index := range 201 {
		manyEntries[fmt.Sprint(index)] = pdf
	}
	for range 4 {
		nested = buildArchive(t, map[string][]byte{"f.zip": nested})
	}

	for _, archive := range [][]byte{
		buildArchive(t, manyEntries), nested, buildArchive(t, map[string][]byte{"f.pdf": make([]byte, 101<<20)}),
	} {
		require.Equal(
			t,
			[]attachments.File{{Name: "f.zip", Failure: "archive_too_large"}},
			attachments.FindInFile("f.zip", archive),
		)
	}
}

func TestFindInFile_ReadsASavedMessageWhateverItsFirstHeader(t *testing.T) {
	message := buildMail(buildPart("Content-Type: application/pdf; name=f.pdf", pdf))

	for _, firstLine := range []string{"MIME-Version: 1.0", "X-Mozilla-Status: 0001", "From - Mon Mar 02 10:00:00 2026"} {
		files := attachments.FindInFile("Factura.EML", append([]byte(firstLine+"\r\n"), message...))

		require.Equal(t, []attachments.File{{Name: "f.pdf", Data: pdf}}, files, firstLine)
	}
}

func TestFindInFile_DecodesTheEntryNamesOfWindows(t *testing.T) {
	archive := buildArchive(t, map[string][]byte{"marzo\\liquidaci\xa2n.pdf": pdf})

	require.Equal(t, "liquidación.pdf", attachments.FindInFile("f.zip", archive)[0].Name)
}

func TestFindInFile_SkipsTheMetadataEntriesOfMacOS(t *testing.T) {
	archive := buildArchive(t, map[string][]byte{"f.pdf": pdf, "._f.pdf": {0, 5}, "marzo/__MACOSX/._f.pdf": {0, 5}})

	require.Equal(t, []attachments.File{{Name: "f.pdf", Data: pdf}}, attachments.FindInFile("f.zip", archive))
}

func TestFindInFile_ReportsAnEncryptedEntry(t *testing.T) {
	var buffer bytes.Buffer
	archive := zip.NewWriter(&buffer)
	_, err := archive.CreateHeader(&zip.FileHeader{Name: "f.pdf", Flags: 1})
	require.NoError(t, err)
	require.NoError(t, archive.Close())

	require.EqualValues(t, "archive_encrypted", attachments.FindInFile("f.zip", buffer.Bytes())[0].Failure)
}

func BenchmarkFindInMail(b *testing.B) {
	for _, size := range []int{100 << 10, 19 << 20} {
		raw := buildMail(buildPart("Content-Type: application/pdf", append(bytes.Clone(pdf), make([]byte, size)...)))
		b.Run(fmt.Sprintf("%d bytes", size), func(b *testing.B) {
			for b.Loop() {
				attachments.FindInMail(raw)
			}
		})
	}
}
